// The members and open invitations. Only an Admin can change them.
import { useState } from 'react';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Group } from '@/components/card';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { Tag } from '@/components/tag';
import { ROLE_LABELS, STATUS_LOOKS } from '@/constants/labels';
import type { Tone } from '@/constants/theme';
import { useMe, useMembers } from '@/hooks/use-workspace';
import { liveStatus } from '@/lib/dashboard/figures';
import type { Member, Role } from '@/shared/model';
import { InviteSheet } from './invite-sheet';
import { MemberSheet } from './member-sheet';

const ROLE_TONES: Record<Role, Tone> = { admin: 'violet', manager: 'primary', agent: 'neutral' };

export function TeamScreen() {
  const me = useMe();
  const { query, members } = useMembers();
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const admin = me.role === 'admin';
  const invited = query.data?.items.filter((member) => !member.active) ?? [];
  const opened = query.data?.items.find(({ id }) => id === openId);

  const row = (member: Member) => (
    <Row
      key={member.id}
      title={member.active ? `${member.name}${member.id === me.id ? ' (you)' : ''}` : member.email}
      subtitle={member.active ? `${STATUS_LOOKS[liveStatus(member)].label} · ${member.email}` : 'Has not joined yet'}
      left={
        member.active ? (
          <Avatar name={member.name} status={liveStatus(member)} />
        ) : (
          <Avatar name={null} tone="neutral" />
        )
      }
      right={<Tag label={ROLE_LABELS[member.role]} tone={ROLE_TONES[member.role]} />}
      chevron={admin}
      onPress={admin ? () => setOpenId(member.id) : undefined}
    />
  );

  return (
    <Screen
      scroll
      title="Team"
      actions={admin && <Button small icon="person-add" label="Invite" onPress={() => setInviting(true)} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            <Group
              title={members.length === 1 ? '1 member' : `${members.length} members`}
              footer={admin ? 'A member is rung once they are assigned to a number, under Numbers.' : undefined}
            >
              {members.map(row)}
            </Group>
            {invited.length > 0 && <Group title="Invited">{invited.map(row)}</Group>}
          </>
        )}
      </Loaded>
      <InviteSheet open={admin && inviting} onClose={() => setInviting(false)} />
      {admin && opened && <MemberSheet member={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
