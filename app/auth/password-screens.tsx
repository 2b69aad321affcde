// Forgot password, and the screen that its mailed link opens.
import { useState } from 'react';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { useChange } from '@/hooks/use-api';
import { flash } from '@/lib/flash';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useSession } from '@/lib/session/store';
import { Door } from './door';
import { EmailField, PasswordField } from './fields';
import { OpenInApp } from './open-in-app';
import { SignedInAlready } from './signed-in-already';

export function ForgotPasswordScreen({ email: known = '' }: ScreenProps<'ForgotPassword'>) {
  const [email, setEmail] = useState(known);
  const forgot = useChange('POST /auth/forgot', { form: true, onSuccess: () => replace('SignIn', { sent: 'yes' }) });
  const submit = () => forgot.mutate({ body: { email } });
  return (
    <Door title="Forgot password" lead="We’ll e-mail you a link to choose a new one.">
      <EmailField
        autoFocus
        value={email}
        onChangeText={setEmail}
        error={forgot.fields.email}
        onSubmitEditing={submit}
      />
      <FormProblem message={forgot.problem} />
      <Button label="Send reset link" busy={forgot.isPending} onPress={submit} />
      <Button label="Back" variant="plain" onPress={() => replace('SignIn')} />
    </Door>
  );
}

export function ResetPasswordScreen({ token = '' }: ScreenProps<'ResetPassword'>) {
  const [password, setPassword] = useState('');
  const signedIn = useSession(({ session }) => session !== null);
  const reset = useChange('POST /auth/reset', {
    form: true,
    onSuccess: () => {
      flash('Password changed. Sign in with the new one.');
      replace('SignIn');
    },
  });
  if (signedIn) return <SignedInAlready purpose="Sign out to choose a new password." />;
  const submit = () => reset.mutate({ body: { token, password } });
  const problem = reset.problem ?? reset.fields.token ?? null;
  return (
    <Door title="Choose a new password" lead="Every device will be signed out.">
      <PasswordField
        fresh
        autoFocus
        value={password}
        onChangeText={setPassword}
        error={reset.fields.password}
        onSubmitEditing={submit}
      />
      <FormProblem message={problem} />
      <Button label="Save password" busy={reset.isPending} onPress={submit} />
      {problem && <Button label="Ask for a new link" variant="outline" onPress={() => replace('ForgotPassword')} />}
      <OpenInApp then={{ next: 'ResetPassword', token }} />
    </Door>
  );
}
