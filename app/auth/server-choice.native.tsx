// Asks a phone for its server before anything else, and shows which one a password is about to be sent to.
import type { ReactNode } from 'react';
import { Group } from '@/components/card';
import { SettingRow } from '@/components/setting-row';
import { useServerAddress } from '@/lib/api/server-address.native';
import { navigate } from '@/lib/navigation/navigate';
import { ServerForm } from './server-form.native';

export function ServerChoice({ children }: { children: ReactNode }) {
  const { address } = useServerAddress();
  if (!address) return <ServerForm />;
  return (
    <>
      <Group>
        <SettingRow icon="dns" title="Server" subtitle={address} onPress={() => navigate('Connect')} />
      </Group>
      {children}
    </>
  );
}
