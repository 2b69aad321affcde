// The fifth tab: the member's own card, and the places that have no tab.
import { Avatar } from '@/components/avatar';
import { Group } from '@/components/card';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { SettingRow } from '@/components/setting-row';
import { Tag } from '@/components/tag';
import { ROLE_LABELS, STATUS_LOOKS } from '@/constants/labels';
import { useMe, useServer, useWorkspace } from '@/hooks/use-workspace';
import { navigate, open } from '@/lib/navigation/navigate';
import { OFFICE, useDestinations } from '../navigation/destinations';
import { openSandbox } from '../navigation/notices';

export function MoreScreen() {
  const me = useMe();
  const workspace = useWorkspace();
  const destinations = useDestinations(OFFICE);
  const server = useServer();
  return (
    <Screen scroll title="More">
      <Group>
        <Row
          chevron
          title="Profile"
          subtitle={`${me.name} · ${ROLE_LABELS[me.role]}`}
          left={<Avatar name={me.name} size={48} />}
          right={<Tag dot {...STATUS_LOOKS[me.status]} />}
          onPress={() => navigate('Profile')}
        />
      </Group>
      <Group title={workspace.name}>
        {destinations.map(({ name, title, icon, tone, summary }) => (
          <SettingRow
            key={name}
            icon={icon}
            tone={tone}
            title={title}
            subtitle={summary}
            onPress={() => open({ name })}
          />
        ))}
      </Group>
      {server?.sandbox && (
        <Group>
          <SettingRow
            icon="science"
            tone="violet"
            title="Sandbox"
            subtitle="An outside phone and a mailbox to try things with"
            onPress={openSandbox}
          />
        </Group>
      )}
    </Screen>
  );
}
