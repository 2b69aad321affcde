// Verifies a member's own phone: the system calls it, and asks for the code that is shown here.
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Text } from '@/components/text';
import { useChange } from '@/hooks/use-api';
import { useTheme } from '@/hooks/use-theme';
import { useMe, useServer } from '@/hooks/use-workspace';
import { PHONE_VERDICTS, useReachChecks } from '@/lib/own-phone/reach-checks';
import { showNumber } from '@/shared/phone';

/** `memberId` is for an Admin who does it for someone else. */
export function PhoneVerification({ memberId }: { memberId?: string }) {
  const { primary } = useTheme();
  const me = useMe();
  const sandbox = useServer()?.sandbox;
  const [forwardPhone, setForwardPhone] = useState('');
  const own = useChange('POST /me/phone', { form: true });
  const other = useChange('POST /members/:id/phone', { form: true });
  const id = memberId === me.id ? undefined : memberId;
  const verification = id ? other : own;
  const started = verification.data;
  const result = useReachChecks((checks) => (started ? (checks[started.checkId]?.phone?.result ?? 'ringing') : null));
  const start = () =>
    id ? other.mutate({ params: { id }, body: { forwardPhone } }) : own.mutate({ body: { forwardPhone } });

  if (started && result === 'ringing') {
    return (
      <View role="status" style={styles.stack}>
        <View style={styles.calling}>
          <ActivityIndicator aria-hidden color={primary.base} />
          <Text variant="strong">Calling {showNumber(started.forwardPhone)}</Text>
        </View>
        <Text color="muted" center>
          Answer, and key in this code on the phone:
        </Text>
        <Text
          size={36}
          weight={600}
          color="primary"
          center
          tabular
          selectable
          style={[styles.code, { backgroundColor: primary.tint }]}
        >
          {started.code}
        </Text>
        <Button small variant="plain" label="Use another number" onPress={verification.reset} />
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      <Field
        label="Own phone number"
        hint={
          sandbox
            ? 'No real phone rings in the sandbox. Enter the number of a phone on its page, and answer there.'
            : 'A mobile or a landline. Start with + if it is in another country.'
        }
        inputMode="tel"
        autoComplete={id ? 'off' : 'tel'}
        value={forwardPhone}
        onChangeText={setForwardPhone}
        onSubmitEditing={start}
        error={verification.fields.forwardPhone}
      />
      <FormProblem message={result && result !== 'confirmed' ? PHONE_VERDICTS[result].advice : verification.problem} />
      <Button label="Verify by a call" icon="phone-forwarded" busy={verification.isPending} onPress={start} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 14 },
  calling: { flexDirection: 'row', justifyContent: 'center', alignItems: 'center', gap: 10 },
  code: { paddingVertical: 14, borderRadius: 12, letterSpacing: 8, overflow: 'hidden' },
});
