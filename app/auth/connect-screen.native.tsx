// Points the phone app at a server. A link only fills the field in, and can do nothing while someone is signed in.
import { Button } from '@/components/button';
import { serverUrl } from '@/lib/api/server-address';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useSession } from '@/lib/session/store';
import { Door } from './door';
import { ServerForm } from './server-form.native';
import { SignedInAlready } from './signed-in-already';

export function ConnectScreen({ server, token, next }: ScreenProps<'Connect'>) {
  const signedIn = useSession(({ session }) => session !== null);
  if (signedIn)
    return <SignedInAlready purpose={`This app is connected to ${serverUrl()}. Sign out to use another server.`} />;
  const goOn = () => {
    if (next === 'Register' || next === 'ResetPassword') replace(next, { token });
    else replace('SignIn');
  };
  return (
    <Door title="Your server" lead="Connect only to your own company’s server: your password will be sent to it.">
      <ServerForm key={server} suggested={server ?? serverUrl()} onSaved={goOn} />
      <Button label="Cancel" variant="plain" onPress={() => replace('SignIn')} />
    </Door>
  );
}
