// Invites a member by e-mail, or gives the link to pass on when the server can't send mail.
import { useState } from 'react';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { CopyRow } from '@/components/copy-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useChange } from '@/hooks/use-api';
import { flash } from '@/lib/flash';
import type { Role } from '@/shared/model';
import { EmailField } from '../auth/fields';
import { RoleChoice } from './role-choice';

export function InviteSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const [email, setEmail] = useState('');
  const [role, setRole] = useState<Role>('agent');
  const invite = useChange('POST /members', {
    form: true,
    onSuccess: (member) => {
      setEmail('');
      if (member.invitationLink) return;
      flash(`Invitation sent to ${member.email}`);
      onClose();
    },
  });
  const submit = () => invite.mutate({ body: { email, role } });
  const close = () => {
    invite.reset();
    onClose();
  };
  return (
    <Sheet title="Invite a member" open={open} onClose={close}>
      {invite.data?.invitationLink ? (
        <>
          <Text color="muted">No e-mail could be sent. Give this link to {invite.data.email} yourself.</Text>
          <CopyRow text={invite.data.invitationLink} />
          <Button label="Done" onPress={close} />
        </>
      ) : (
        <>
          <EmailField
            autoFocus
            autoComplete="off"
            value={email}
            onChangeText={setEmail}
            error={invite.fields.email}
            onSubmitEditing={submit}
          />
          <RoleChoice value={role} onChange={setRole} />
          <FormProblem message={invite.problem} />
          <Button label="Send invitation" busy={invite.isPending} onPress={submit} />
        </>
      )}
    </Sheet>
  );
}
