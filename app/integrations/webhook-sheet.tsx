// Adds or changes a webhook, and shows the secret that signs its events.
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormProblem } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { Chip } from '@/components/choices';
import { confirm } from '@/components/confirm';
import { Field, Labelled } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { useChange } from '@/hooks/use-api';
import { flash, flashError } from '@/lib/flash';
import { EVENT_LABELS } from '@/lib/integrations/wording';
import { type Integration, INTEGRATION_EVENTS, type IntegrationEvent } from '@/shared/model';

interface WebhookSheetProps {
  webhook: Integration | undefined;
  onAdded: (webhook: Integration) => void;
  onClose: () => void;
}

const CopyButton = ({ what, text }: { what: string; text: string }) => (
  <IconButton
    icon="content-copy"
    label={`Copy ${what}`}
    onPress={() => void setStringAsync(text).then(() => flash('Copied.'), flashError)}
  />
);

const formOf = (webhook: Integration | undefined) => ({
  name: webhook?.name ?? '',
  targetUrl: webhook?.targetUrl ?? '',
  events: webhook?.events ?? [...INTEGRATION_EVENTS],
});

export function WebhookSheet({ webhook, onAdded, onClose }: WebhookSheetProps) {
  const [form, setForm] = useState(formOf(webhook));
  const add = useChange('POST /integrations', {
    form: true,
    onSuccess(added) {
      setForm(formOf(added));
      onAdded(added);
    },
  });
  const change = useChange('PATCH /integrations/:id', { form: true, onSuccess: onClose });
  const remove = useChange('DELETE /integrations/:id', { onSuccess: onClose });
  const { fields, problem, isPending } = webhook ? change : add;
  const edited = JSON.stringify(form) !== JSON.stringify(formOf(webhook));

  const toggle = (event: IntegrationEvent) =>
    setForm({
      ...form,
      events: INTEGRATION_EVENTS.filter((other) => form.events.includes(other) !== (other === event)),
    });
  const save = () => (webhook ? change.mutate({ params: { id: webhook.id }, body: form }) : add.mutate({ body: form }));
  const close = async () => {
    if (
      !edited ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        action: 'Discard',
        danger: true,
      }))
    )
      onClose();
  };
  const askToRemove = async ({ id, name }: Integration) => {
    const question = {
      title: `Remove ${name}?`,
      message: 'No more events will be posted to it.',
      action: 'Remove',
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ params: { id } });
  };

  return (
    <Sheet open title={webhook ? 'Webhook' : 'Add webhook'} onClose={close}>
      <Field
        label="URL"
        placeholder="https://example.com/hooks/phone"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!webhook}
        value={form.targetUrl}
        onChangeText={(targetUrl) => setForm({ ...form, targetUrl })}
        onSubmitEditing={save}
        error={fields.targetUrl}
        right={webhook && <CopyButton what="URL" text={form.targetUrl} />}
      />
      <Field
        label="Name"
        placeholder="Optional"
        value={form.name}
        onChangeText={(name) => setForm({ ...form, name })}
        error={fields.name}
      />
      <Labelled label="Events" error={fields.events}>
        <View style={styles.events}>
          {INTEGRATION_EVENTS.map((event) => (
            <Chip
              key={event}
              label={EVENT_LABELS[event]}
              selected={form.events.includes(event)}
              onPress={() => toggle(event)}
            />
          ))}
        </View>
      </Labelled>
      {webhook?.secret && (
        <Field
          readOnly
          label="Signing secret"
          hint="Check each post against this with any Standard Webhooks library."
          value={webhook.secret}
          right={<CopyButton what="secret" text={webhook.secret} />}
        />
      )}
      <FormProblem message={problem} />
      <View style={styles.buttons}>
        {webhook && (
          <Button
            label="Remove"
            variant="tinted"
            tone="danger"
            busy={remove.isPending}
            onPress={() => void askToRemove(webhook)}
          />
        )}
        <Button label={webhook ? 'Save' : 'Add'} busy={isPending} onPress={save} style={styles.main} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  events: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  buttons: { flexDirection: 'row', gap: 8 },
  main: { flex: 1 },
});
