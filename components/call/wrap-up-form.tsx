// Stars, a tag and a note for one call. What is typed lives in the call's draft, so no screen can lose it.
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { Chips } from '@/components/choices';
import { Field, Labelled } from '@/components/field';
import { Stars } from '@/components/stars';
import { DISPOSITIONS, editDraft, LONGEST_NOTE, saveWrapUp, useWrapUps } from '@/lib/call-log/wrap-up';
import { flash } from '@/lib/flash';
import type { Call } from '@/shared/model';

interface DraftProps {
  callId: string;
  title: string;
}

export function NoteField({ callId, title }: DraftProps) {
  const note = useWrapUps(({ drafts }) => drafts[callId]?.note ?? '');
  const over = note.trim().length - LONGEST_NOTE;
  return (
    <Field
      multiline
      label="Note"
      placeholder="What was it about, and what happens next?"
      value={note}
      onChangeText={(text) => editDraft(callId, title, { note: text })}
      error={over > 0 ? `A note holds 2,000 characters. This one is ${over} over.` : null}
    />
  );
}

interface WrapUpFormProps extends DraftProps {
  /** What the call already has. Null leaves only the note, for a call that this member can't rate. */
  saved: Pick<Call, 'rating' | 'disposition'> | null;
  centred?: boolean;
  onSaved?: () => void;
}

export function WrapUpForm({ callId, title, saved, centred, onSaved }: WrapUpFormProps) {
  const draft = useWrapUps(({ drafts }) => drafts[callId]);
  const save = useMutation({
    mutationFn: () => saveWrapUp(callId),
    onSuccess() {
      flash('Saved');
      onSaved?.();
    },
  });
  return (
    <View style={styles.form}>
      {saved && (
        <>
          <View style={centred && styles.centred}>
            <Stars value={draft?.rating ?? saved.rating} onChange={(rating) => editDraft(callId, title, { rating })} />
          </View>
          <Labelled label="Outcome">
            <Chips
              label="Outcome"
              options={DISPOSITIONS.map((value) => ({ value, label: value }))}
              value={draft?.disposition ?? saved.disposition}
              onChange={(tag) => editDraft(callId, title, { disposition: tag === draft?.disposition ? null : tag })}
            />
          </Labelled>
        </>
      )}
      <NoteField callId={callId} title={title} />
      <FormProblem message={save.error?.message ?? null} />
      <Button label="Save" disabled={!draft} busy={save.isPending} onPress={() => save.mutate()} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
  centred: { alignItems: 'center' },
});
