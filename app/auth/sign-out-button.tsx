// Signs this device out, asking first when that would cut a call or when the server can't be told.
import { useState } from 'react';
import { Button } from '@/components/button';
import { confirm } from '@/components/confirm';
import { useCalling } from '@/lib/calling/store';
import { flashError } from '@/lib/flash';
import { signOut } from '@/lib/session/lifecycle';

const ask = (title: string, message: string) => confirm({ title, message, action: 'Sign out anyway', danger: true });

async function leave(): Promise<void> {
  const onCall = useCalling.getState().calls.length > 0;
  if (onCall && !(await ask('You’re on a call', 'Signing out takes the call off this device.'))) return;
  try {
    await signOut();
  } catch {
    const warning =
      'Texts that are still queued will be lost, and this device may ring until you remove it under Profile on another one.';
    if (await ask('The server can’t be reached', warning)) await signOut({ anyway: true });
  }
}

export function SignOutButton() {
  const [busy, setBusy] = useState(false);
  const press = () => {
    setBusy(true);
    leave()
      .catch(flashError)
      .finally(() => setBusy(false));
  };
  return <Button label="Sign out" icon="logout" variant="tinted" tone="danger" busy={busy} onPress={press} />;
}
