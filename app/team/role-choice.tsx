// Chooses a role, and says what it allows.
import { Segments } from '@/components/choices';
import { Labelled } from '@/components/field';
import { ROLE_LABELS } from '@/constants/labels';
import { type Role, ROLES } from '@/shared/model';

const OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] })).reverse();
const ALLOWS: Record<Role, string> = {
  agent: 'Calls and texts on their assigned numbers, and keeps contacts.',
  manager: 'Also sees the dashboard and every call, and reassigns numbers.',
  admin: 'Also buys and releases numbers, and manages the team and integrations.',
};

export const RoleChoice = (choice: { value: Role; onChange: (role: Role) => void; disabled?: boolean }) => (
  <Labelled label="Role" hint={ALLOWS[choice.value]}>
    <Segments label="Role" options={OPTIONS} {...choice} />
  </Labelled>
);
