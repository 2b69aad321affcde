// The devices on which the member is signed in.
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { Button } from '@/components/button';
import { Group } from '@/components/card';
import { confirm } from '@/components/confirm';
import { SettingRow } from '@/components/setting-row';
import { Loaded } from '@/components/states';
import { useApi, useChange } from '@/hooks/use-api';
import type { Device } from '@/shared/model';

function describe({ current, push, lastSeenAt }: Device): string {
  const seen = current ? 'This device' : `Seen ${formatDistanceToNow(lastSeenAt, { addSuffix: true })}`;
  return `${seen} · ${push ? 'rings when closed' : 'rings only while open'}`;
}

export function Devices() {
  const query = useApi('GET /me/devices');
  const removal = useChange('DELETE /me/devices/:id');
  async function remove({ id, name }: Device) {
    const question = {
      title: `Sign out ${name}?`,
      message: 'It stops ringing at once.',
      action: 'Remove',
      danger: true,
    };
    if (await confirm(question)) removal.mutate({ params: { id } });
  }
  return (
    <Group title="Signed-in devices">
      <Loaded query={query}>
        {({ items }) =>
          items.map((device) => (
            <SettingRow
              key={device.id}
              icon="devices"
              tone={device.current ? 'primary' : 'neutral'}
              title={device.name}
              subtitle={describe(device)}
              actions={
                !device.current && (
                  <Button
                    small
                    variant="plain"
                    tone="danger"
                    label="Remove"
                    aria-label={`Remove ${device.name}`}
                    onPress={() => void remove(device)}
                  />
                )
              }
            />
          ))
        }
      </Loaded>
    </Group>
  );
}
