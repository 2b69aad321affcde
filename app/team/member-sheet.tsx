// What an Admin can do about one member or invitation.
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { Group } from '@/components/card';
import { confirm } from '@/components/confirm';
import { SettingRow } from '@/components/setting-row';
import { Sheet } from '@/components/sheet';
import { useChange } from '@/hooks/use-api';
import { navigate } from '@/lib/navigation/navigate';
import type { Member } from '@/shared/model';
import { showNumber } from '@/shared/phone';
import { RoleChoice } from './role-choice';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const params = { id: member.id };
  const change = useChange('PATCH /members/:id', { form: true });
  const removal = useChange('DELETE /members/:id');

  async function remove() {
    // An iPhone shows one modal at a time.
    onClose();
    const question = member.active
      ? {
          title: `Remove ${member.name}?`,
          message: 'They lose access and stop being rung. Their calls and notes stay.',
          action: 'Remove',
        }
      : {
          title: 'Withdraw the invitation?',
          message: `The link sent to ${member.email} stops working.`,
          action: 'Withdraw',
        };
    if (await confirm({ ...question, danger: true })) removal.mutate({ params });
  }

  function openOwnPhone() {
    onClose();
    navigate('OwnPhone', { memberId: member.id });
  }

  return (
    <Sheet open title={member.active ? member.name : member.email} onClose={onClose}>
      <RoleChoice
        value={member.role}
        disabled={change.isPending}
        onChange={(role) => change.mutate({ params, body: { role } })}
      />
      <FormProblem message={change.error?.message ?? null} />
      {member.active && (
        <Group>
          <SettingRow
            icon="phone-forwarded"
            tone="success"
            title="Own phone"
            value={member.forwardPhone ? showNumber(member.forwardPhone) : 'Not set'}
            onPress={openOwnPhone}
          />
        </Group>
      )}
      <Button
        label={member.active ? 'Remove from team' : 'Withdraw invitation'}
        variant="tinted"
        tone="danger"
        onPress={() => void remove()}
      />
    </Sheet>
  );
}
