// In place of the website's extras, the phone app names its server.
import { Group } from '@/components/card';
import { SettingRow } from '@/components/setting-row';
import { serverUrl } from '@/lib/api/server-address';

export const WebsiteExtras = () => (
  <Group>
    <SettingRow icon="dns" tone="neutral" title="Server" subtitle={serverUrl()} />
  </Group>
);
