// What only the website offers: the code that points the phone app at this server, and opening tel: links.
import qrcode from 'qrcode-generator';
import { useState } from 'react';
import { Image } from 'react-native';
import { Banner } from '@/components/banner';
import { Group } from '@/components/card';
import { CopyRow } from '@/components/copy-row';
import { SettingRow } from '@/components/setting-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useServer } from '@/hooks/use-workspace';
import { serverUrl } from '@/lib/api/server-address';
import { claimTelLinks } from '@/lib/calling/shortcuts';

const LOOPBACK = /^https?:\/\/(localhost|127\.|\[::1\])/;

function Code({ link }: { link: string }) {
  const code = qrcode(0, 'M');
  code.addData(link);
  code.make();
  return (
    <Image
      accessibilityLabel="QR code of the link below"
      source={{ uri: code.createDataURL(12) }}
      style={{ width: 220, height: 220, alignSelf: 'center', borderRadius: 12 }}
    />
  );
}

export function WebsiteExtras() {
  const [open, setOpen] = useState(false);
  const link = `${useServer()?.publicUrl ?? serverUrl()}/app/connect`;
  return (
    <Group title="Elsewhere">
      <SettingRow
        icon="qr-code"
        tone="violet"
        title="Phone app"
        subtitle="Point it at this server"
        onPress={() => setOpen(true)}
      />
      {claimTelLinks && (
        <SettingRow
          icon="link"
          title="Open phone links here"
          subtitle="A number clicked on another site opens in the dialer."
          onPress={claimTelLinks}
        />
      )}
      <Sheet title="Connect the phone app" open={open} onClose={() => setOpen(false)}>
        <Text color="muted">Scan this with your phone’s camera, or open the link on it.</Text>
        <Code link={link} />
        <CopyRow text={link} />
        {LOOPBACK.test(link) && (
          <Banner
            rounded
            message="Only this computer can reach that address. Set HOST and PUBLIC_URL on the server first."
          />
        )}
      </Sheet>
    </Group>
  );
}
