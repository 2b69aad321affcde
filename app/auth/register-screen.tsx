// Creates an account: freely where the server allows it, or from an invitation or the first-account link.
import { useState } from 'react';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Loading } from '@/components/states';
import { useApi, useChange } from '@/hooks/use-api';
import { useServer } from '@/hooks/use-workspace';
import { isPassing } from '@/lib/api/api-error';
import { deviceName } from '@/lib/device/name';
import { spendLink } from '@/lib/navigation/admission';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import { signIn } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/store';
import { Door } from './door';
import { EmailField, PasswordField } from './fields';
import { OpenInApp } from './open-in-app';
import { SignedInAlready } from './signed-in-already';

const ToSignIn = () => <Button label="I already have an account" variant="plain" onPress={() => replace('SignIn')} />;

function RegisterForm({ invitation, invited }: { invitation?: string; invited?: string | null }) {
  const [name, setName] = useState('');
  const [email, setEmail] = useState(invited ?? '');
  const [password, setPassword] = useState('');
  const register = useChange('POST /auth/register', {
    form: true,
    onSuccess: ({ token }) => {
      spendLink();
      return signIn(token);
    },
  });
  const { fields } = register;
  const submit = () => register.mutate({ body: { name, email, password, invitation, deviceName: deviceName() } });
  return (
    <>
      <Field label="Name" autoComplete="name" value={name} onChangeText={setName} error={fields.name} />
      <EmailField value={email} onChangeText={setEmail} readOnly={Boolean(invited)} error={fields.email} />
      <PasswordField
        fresh
        value={password}
        onChangeText={setPassword}
        error={fields.password}
        onSubmitEditing={submit}
      />
      <FormProblem message={register.problem ?? fields.invitation ?? null} />
      <Button label="Create account" busy={register.isPending} onPress={submit} />
    </>
  );
}

function Invitation({ token }: { token: string }) {
  const { data, error, refetch } = useApi('POST /auth/invitation', { body: { token } });
  if (error) {
    return (
      <Door title="This link didn’t open" lead={error.message}>
        {isPassing(error) && <Button label="Try again" onPress={() => void refetch()} />}
        <ToSignIn />
      </Door>
    );
  }
  if (!data) return <Loading />;
  const title = data.workspaceName ? `Join ${data.workspaceName}` : 'Create the first account';
  const signInToJoin = () => replace('SignIn', { invitation: token, email: data.email ?? undefined });
  return (
    <Door
      title={title}
      lead={data.hasAccount ? `${data.email} already has an account.` : 'Choose your name and a password.'}
    >
      {data.hasAccount ? (
        <Button label="Sign in to join" onPress={signInToJoin} />
      ) : (
        <RegisterForm invitation={token} invited={data.email} />
      )}
      <OpenInApp then={{ next: 'Register', token }} />
    </Door>
  );
}

export function RegisterScreen({ token }: ScreenProps<'Register'>) {
  const signedIn = useSession(({ session }) => session !== null);
  const closed = useServer()?.openSignup === false;
  if (signedIn) return <SignedInAlready purpose="Sign out to use an invitation or to create another account." />;
  if (token) return <Invitation token={token} />;
  return (
    <Door
      title="Create your account"
      lead={
        closed
          ? 'This server takes new members by invitation. Ask your Admin for one.'
          : 'Your first number is a minute away.'
      }
    >
      {!closed && <RegisterForm />}
      <ToSignIn />
    </Door>
  );
}
