// Sign in.
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Banner, FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { useChange } from '@/hooks/use-api';
import { useServer } from '@/hooks/use-workspace';
import { deviceName } from '@/lib/device/name';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import { signIn } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/store';
import { openSandbox } from '../navigation/notices';
import { Door } from './door';
import { EmailField, PasswordField } from './fields';
import { ServerChoice } from './server-choice';

function SignInForm({ invitation, email: known = '', sent }: ScreenProps<'SignIn'>) {
  const [email, setEmail] = useState(known);
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const server = useServer();
  const expired = useSession(({ ended }) => ended === 'expired');
  const login = useChange('POST /auth/login', { form: true, onSuccess: ({ token }) => signIn(token) });
  const submit = () => login.mutate({ body: { email, password, invitation, deviceName: deviceName() } });
  return (
    <>
      {expired && <Banner rounded message="This device was signed out. Sign in again to take calls." />}
      {sent && <ResetSent />}
      <EmailField
        value={email}
        onChangeText={setEmail}
        error={login.fields.email}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        value={password}
        onChangeText={setPassword}
        error={login.fields.password}
        onSubmitEditing={submit}
      />
      <FormProblem message={login.problem} />
      <Button label="Sign in" busy={login.isPending} onPress={submit} />
      <Button
        label="Forgot password"
        variant="plain"
        onPress={() => navigate('ForgotPassword', email ? { email } : undefined)}
      />
      {server?.openSignup && (
        <Button label="Create an account" variant="outline" onPress={() => navigate('Register')} />
      )}
    </>
  );
}

function ResetSent() {
  const server = useServer();
  return server?.sandbox ? (
    <Banner
      rounded
      tone="success"
      icon="mail"
      message="If that address has an account, a reset link is on its way. The sandbox’s mailbox may hold it."
      action={{ label: 'Open', onPress: openSandbox }}
    />
  ) : (
    <Banner rounded tone="success" icon="mail" message="If that address has an account, a reset link is on its way." />
  );
}

export const SignInScreen = (params: ScreenProps<'SignIn'>) => (
  <Door title="Sign in" lead={params.invitation ? 'Sign in to accept your invitation.' : 'Welcome back.'}>
    <ServerChoice>
      <SignInForm {...params} />
    </ServerChoice>
  </Door>
);
