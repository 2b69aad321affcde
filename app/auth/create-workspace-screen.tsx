// Creates the workspace, whose creator becomes its Admin, and leads on to the first number.
import { useState } from 'react';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { CountrySelect } from '@/components/country-picker';
import { Field } from '@/components/field';
import { useChange } from '@/hooks/use-api';
import { intend } from '@/lib/navigation/admission';
import { reloadSession } from '@/lib/session/lifecycle';
import { COUNTRIES } from '@/shared/countries';
import { Door } from './door';
import { SignOutButton } from './sign-out-button';

export function CreateWorkspaceScreen() {
  const { locale, timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const [name, setName] = useState('');
  const [defaultCountry, setCountry] = useState(locale.split('-').find((part) => COUNTRIES.includes(part)) ?? 'US');
  const create = useChange('POST /workspaces', {
    form: true,
    onSuccess: () => {
      intend({ name: 'BuyNumber' });
      return reloadSession();
    },
  });
  const submit = () => create.mutate({ body: { name, defaultCountry, timeZone } });
  return (
    <Door title="Create your workspace" lead="It holds your numbers, contacts and team. You’ll be its Admin.">
      <Field
        label="Company name"
        autoFocus
        value={name}
        onChangeText={setName}
        error={create.fields.name}
        onSubmitEditing={submit}
      />
      <CountrySelect
        label="Default country"
        hint="Numbers typed in local form are read as this country’s."
        value={defaultCountry}
        onChange={setCountry}
        error={create.fields.defaultCountry}
      />
      <FormProblem message={create.problem ?? create.fields.timeZone ?? null} />
      <Button label="Create workspace" busy={create.isPending} onPress={submit} />
      <SignOutButton />
    </Door>
  );
}
