// Audio: the microphone and speaker, an echo test that says what is wrong, and the keyboard shortcuts.
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { DeviceChoices } from '@/components/call/device-choices';
import { NotificationSetup } from '@/components/call/notification-setup';
import { Card, Group, Section } from '@/components/card';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { SettingRow } from '@/components/setting-row';
import { Tag } from '@/components/tag';
import { useWide } from '@/hooks/use-layout';
import { useOnline } from '@/hooks/use-workspace';
import { type Finding, testAudio, useAudioFindings } from '@/lib/calling/audio-test';
import { SHORTCUTS } from '@/lib/calling/shortcuts';

const FindingRow = ({ title, finding }: { title: string; finding: Finding | undefined }) => (
  <SettingRow
    title={title}
    subtitle={finding?.text ?? 'Not tested yet'}
    icon={!finding ? 'radio-button-unchecked' : finding.good ? 'check-circle' : 'error'}
    tone={!finding ? 'neutral' : finding.good ? 'success' : 'danger'}
  />
);

export function AudioScreen() {
  const { permission, microphone, network } = useAudioFindings();
  const online = useOnline();
  const wide = useWide();
  return (
    <Screen scroll title="Audio">
      <Section title="Devices">
        <Card style={styles.stack}>
          <DeviceChoices />
        </Card>
      </Section>
      <Group title="Audio test" footer="The test is a free call that plays your own voice back to you.">
        <FindingRow title="Permission" finding={permission} />
        <FindingRow title="Microphone" finding={microphone} />
        <FindingRow title="Network" finding={network} />
      </Group>
      <Button label="Test my audio" icon="headset" disabled={!online} onPress={() => void testAudio()} />
      <Group title="This device">
        <NotificationSetup />
      </Group>
      {wide && SHORTCUTS.length > 0 && (
        <Group title="Keyboard shortcuts">
          {SHORTCUTS.map(({ keys, does }) => (
            <Row key={keys} title={does} right={<Tag label={keys} />} />
          ))}
        </Group>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stack: { gap: 16 } });
