// For a link that needs a signed-out device.
import { Button } from '@/components/button';
import { replace } from '@/lib/navigation/navigate';
import { useSession } from '@/lib/session/store';
import { Door } from './door';
import { SignOutButton } from './sign-out-button';

export function SignedInAlready({ purpose }: { purpose: string }) {
  const email = useSession(({ session }) => session?.account.email);
  return (
    <Door title="You’re signed in" lead={`${email} is signed in here. ${purpose}`}>
      <Button label="Stay signed in" onPress={() => replace('Calls')} />
      <SignOutButton />
    </Door>
  );
}
