// Creates or changes a contact.
import { useState } from 'react';
import { FormProblem } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { Card, Section } from '@/components/card';
import { Chips } from '@/components/choices';
import { confirm } from '@/components/confirm';
import { Field, Labelled } from '@/components/field';
import { Select } from '@/components/picker';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { useApi, useChange } from '@/hooks/use-api';
import { useMe, useMembers, useWorkspace } from '@/hooks/use-workspace';
import { keepForm, useContactDrafts } from '@/lib/contacts/drafts';
import { bodyOf, type ContactForm, formOf, phoneProblem } from '@/lib/contacts/form';
import { STAGE_LOOKS } from '@/lib/contacts/stages';
import { flash } from '@/lib/flash';
import { goBack, replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import { optionsOf } from '@/lib/numbers/wording';
import { countryName } from '@/shared/countries';

const MOST_PHONES = 20;
const LINKED = ['/calls', '/messages', '/threads', '/notes'];

interface PhonesProps {
  phones: string[];
  /** Problems are shown once the user has tried to save. */
  checked: boolean;
  onChange: (phones: string[]) => void;
}

function Phones({ phones, checked, onChange }: PhonesProps) {
  const country = useWorkspace().defaultCountry;
  return (
    <Section title="Phones" footer={`A number without a country code is read as one in ${countryName(country)}.`}>
      <Card>
        {phones.map((phone, place) => (
          <Field
            key={place}
            label={place === 0 ? 'Phone number' : `Phone number ${place + 1}`}
            inputMode="tel"
            maxLength={100}
            value={phone}
            error={checked ? phoneProblem(phone, country) : null}
            onChangeText={(text) => onChange(phones.map((other, index) => (index === place ? text : other)))}
            right={
              phones.length > 1 && (
                <IconButton
                  icon="close"
                  tone="neutral"
                  label={`Remove number ${place + 1}`}
                  onPress={() => onChange(phones.filter((_, index) => index !== place))}
                />
              )
            }
          />
        ))}
        {phones.length < MOST_PHONES && (
          <Button
            small
            variant="plain"
            icon="add"
            label="Add another number"
            onPress={() => onChange([...phones, ''])}
          />
        )}
      </Card>
    </Section>
  );
}

interface EditorProps {
  title: string;
  /** Names the draft. */
  name: string;
  start: ContactForm;
  saving: { isPending: boolean; problem: string | null; fields: Partial<Record<string, string>> };
  onSave: (form: ContactForm, touched: Partial<ContactForm>) => void;
}

function Editor({ title, name, start, saving, onSave }: EditorProps) {
  const touched = useContactDrafts(({ forms }) => forms[name]);
  const [checked, setChecked] = useState(false);
  const { members } = useMembers();
  const country = useWorkspace().defaultCountry;
  const form = { ...start, ...touched };
  const edit = (changes: Partial<ContactForm>) => keepForm(name, { ...touched, ...changes });

  function save() {
    setChecked(true);
    if (!saving.isPending && !form.phones.some((phone) => phoneProblem(phone, country))) onSave(form, touched ?? {});
  }

  async function leave() {
    const question = {
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      action: 'Discard',
      danger: true,
    };
    if (touched && !(await confirm(question))) return;
    keepForm(name, undefined);
    goBack();
  }

  const text = (field: 'name' | 'company' | 'email' | 'tags') => ({
    value: form[field],
    error: saving.fields[field],
    onChangeText: (value: string) => edit({ [field]: value }),
    onSubmitEditing: save,
  });

  return (
    <Screen
      scroll
      title={title}
      onBack={() => void leave()}
      actions={<Button small label="Save" busy={saving.isPending} onPress={save} />}
    >
      <FormProblem message={saving.problem ?? saving.fields.phones ?? null} />
      <Card>
        <Field label="Name" autoCapitalize="words" autoFocus={!start.name} maxLength={200} {...text('name')} />
        <Field label="Company" autoCapitalize="words" maxLength={200} {...text('company')} />
        <Field label="E-mail" inputMode="email" autoCapitalize="none" autoCorrect={false} {...text('email')} />
      </Card>
      <Phones phones={form.phones} checked={checked} onChange={(phones) => edit({ phones })} />
      <Section title="Deal">
        <Card>
          <Labelled label="Stage">
            <Chips
              label="Stage"
              options={optionsOf(STAGE_LOOKS)}
              value={form.stage}
              onChange={(stage) => edit({ stage })}
            />
          </Labelled>
          <Select
            label="Owner"
            error={saving.fields.ownerId}
            options={[
              { value: null, label: 'Nobody' },
              ...members.map((member) => ({ value: member.id, label: member.name })),
            ]}
            value={form.ownerId}
            onChange={(ownerId) => edit({ ownerId })}
          />
          <Field label="Tags" hint="Separate tags with commas." autoCapitalize="none" {...text('tags')} />
        </Card>
      </Section>
    </Screen>
  );
}

export function ContactNewScreen({ phone }: ScreenProps<'ContactNew'>) {
  const name = `new ${phone ?? ''}`;
  const create = useChange('POST /contacts', {
    form: true,
    refresh: LINKED,
    onSuccess({ id }) {
      flash('Contact saved');
      replace('ContactDetail', { id });
      keepForm(name, undefined);
    },
  });
  const start = formOf({ phones: phone ? [phone] : [], ownerId: useMe().id });
  return (
    <Editor
      title="New contact"
      name={name}
      start={start}
      saving={create}
      onSave={(form) => create.mutate({ body: bodyOf(form) })}
    />
  );
}

export function ContactEditScreen({ id }: ScreenProps<'ContactEdit'>) {
  const query = useApi('GET /contacts/:id', { params: { id } });
  const change = useChange('PATCH /contacts/:id', {
    form: true,
    refresh: LINKED,
    onSuccess() {
      flash('Contact saved');
      goBack();
      keepForm(id, undefined);
    },
  });
  if (!query.data) {
    return (
      <Screen title="Edit contact">
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <Editor
      title="Edit contact"
      name={id}
      start={formOf(query.data)}
      saving={change}
      onSave={(_, touched) => change.mutate({ params: { id }, body: bodyOf(touched) })}
    />
  );
}
