// Who answers a number, and where each of them would ring.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button, IconButton } from '@/components/button';
import { Group } from '@/components/card';
import { PickerSheet } from '@/components/picker';
import { Row } from '@/components/row';
import { SettingRow } from '@/components/setting-row';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { ROLE_LABELS } from '@/constants/labels';
import { useChange } from '@/hooks/use-api';
import { useMe, useMembers } from '@/hooks/use-workspace';
import { navigate } from '@/lib/navigation/navigate';
import { type Reach, whoRings } from '@/lib/numbers/reach';
import { MODE_WORDS } from '@/lib/numbers/wording';
import type { Member, PhoneNumber } from '@/shared/model';

function ReachLines({ member, rings, how }: Reach) {
  const me = useMe();
  const clear = useChange(me.role === 'admin' ? 'PATCH /members/:id' : 'PATCH /me', {
    refresh: ['/members', '/session'],
  });
  const mayChange = me.role === 'admin' || me.id === member.id;
  return (
    <View>
      <Text variant="detail" color={rings ? 'muted' : 'warning'}>
        {how}
      </Text>
      {member.forwardMode && (
        <View style={styles.override}>
          <Tag tone="violet" label={`Override: ${MODE_WORDS[member.forwardMode].label}`} />
          {mayChange && (
            <Button
              small
              variant="plain"
              label="Clear"
              aria-label={`Clear the override of ${member.name}`}
              busy={clear.isPending}
              onPress={() => clear.mutate({ params: { id: member.id }, body: { forwardMode: null } })}
            />
          )}
        </View>
      )}
    </View>
  );
}

export function Assignees({ number, onChange }: { number: PhoneNumber; onChange: (assignees: string[]) => void }) {
  const me = useMe();
  const { members } = useMembers();
  const [choosing, setChoosing] = useState<{ replacing: Member | null } | null>(null);
  const { assignees } = number;
  const others = members.filter(({ id }) => !assignees.includes(id));
  const replacing = choosing?.replacing;
  const isAdmin = me.role === 'admin';

  const actionsFor = (member: Member) => (
    <>
      {isAdmin && !member.forwardPhone && (
        <IconButton
          icon="phone-forwarded"
          tone="neutral"
          label={`Set up the own phone of ${member.name}`}
          onPress={() => navigate('OwnPhone', member.id === me.id ? undefined : { memberId: member.id })}
        />
      )}
      {isAdmin && (
        <IconButton
          icon="close"
          tone="neutral"
          label={`Remove ${member.name}`}
          onPress={() => onChange(assignees.filter((id) => id !== member.id))}
        />
      )}
      {me.role === 'manager' && others.length > 0 && (
        <Button
          small
          variant="tinted"
          label="Swap"
          aria-label={`Swap ${member.name}`}
          onPress={() => setChoosing({ replacing: member })}
        />
      )}
    </>
  );

  return (
    <Group title="Assigned members">
      {assignees.length === 0 && !isAdmin && <Row title="Nobody" subtitle="An Admin can assign members." />}
      {whoRings(number, members).map((reach) => (
        <Row
          key={reach.member.id}
          title={reach.member.name}
          left={
            <Avatar
              size={36}
              name={reach.member.name}
              status={reach.rings || reach.member.status !== 'available' ? reach.member.status : 'offline'}
            />
          }
          subtitle={number.voice && <ReachLines {...reach} />}
          actions={actionsFor(reach.member)}
        />
      ))}
      {isAdmin && others.length > 0 && (
        <SettingRow
          icon="person-add"
          title="Assign a member"
          titleColor="primary"
          onPress={() => setChoosing({ replacing: null })}
        />
      )}
      {isAdmin && others.length === 0 && (
        <SettingRow
          icon="person-add"
          title="Invite a colleague"
          titleColor="primary"
          onPress={() => navigate('Team')}
        />
      )}
      <PickerSheet
        title={replacing ? `Swap ${replacing.name} for` : 'Assign a member'}
        open={choosing !== null}
        onClose={() => setChoosing(null)}
        options={others.map(({ id, name, role }) => ({
          value: id,
          label: name,
          detail: ROLE_LABELS[role],
          left: <Avatar size={36} name={name} />,
        }))}
        onChange={(chosen) =>
          onChange(replacing ? assignees.map((id) => (id === replacing.id ? chosen : id)) : [...assignees, chosen])
        }
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  override: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: 4 },
});
