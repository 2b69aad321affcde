// The workspace's own settings.
import { useState } from 'react';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { CountrySelect } from '@/components/country-picker';
import { Field } from '@/components/field';
import { Select } from '@/components/picker';
import { Screen } from '@/components/screen';
import { useChange } from '@/hooks/use-api';
import { useWorkspace } from '@/hooks/use-workspace';
import { flash } from '@/lib/flash';
import { timeZoneOptions } from '@/lib/numbers/time-zones';
import type { Workspace } from '@/shared/model';

export function WorkspaceScreen() {
  const [edits, setEdits] = useState<Partial<Pick<Workspace, 'name' | 'defaultCountry' | 'timeZone'>>>({});
  const shown = { ...useWorkspace(), ...edits };
  const save = useChange('PATCH /workspace', {
    form: true,
    refresh: ['/session'],
    onSuccess: () => flash('Workspace saved'),
  });
  return (
    <Screen scroll title="Workspace" maxWidth={520}>
      <Field
        label="Company name"
        value={shown.name}
        onChangeText={(name) => setEdits({ ...edits, name })}
        error={save.fields.name}
      />
      <CountrySelect
        label="Default country"
        hint="Numbers typed in local form are read as this country’s."
        value={shown.defaultCountry}
        onChange={(defaultCountry) => setEdits({ ...edits, defaultCountry })}
        error={save.fields.defaultCountry}
      />
      <Select
        label="Time zone"
        hint="It decides when a day begins on the dashboard."
        options={timeZoneOptions(shown.timeZone)}
        value={shown.timeZone}
        onChange={(timeZone) => setEdits({ ...edits, timeZone })}
        error={save.fields.timeZone}
      />
      <FormProblem message={save.problem} />
      <Button
        label="Save"
        busy={save.isPending}
        disabled={Object.keys(edits).length === 0}
        onPress={() => save.mutate({ body: edits })}
      />
    </Screen>
  );
}
