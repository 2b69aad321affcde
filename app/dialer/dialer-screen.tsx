// Dialer: the number, its country, the caller ID, the keys, and the people who match.
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { KeyGrid } from '@/components/call/key-grid';
import { CallButton } from '@/components/call/round-button';
import { useCallDraft } from '@/components/call/use-call-draft';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { typeface } from '@/constants/typeface';
import { usePane, useWide } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { useMe, useOnline, useWorkspace } from '@/hooks/use-workspace';
import { dial, eraseDialKey, pressDialKey, typeNumber, useDialer } from '@/lib/calling/dialer-store';
import { emergencyIn } from '@/lib/calling/place-call';
import { useCalling } from '@/lib/calling/store';
import type { ScreenProps } from '@/lib/navigation/routes';
import { CallerIdChoice, CountryChoice } from './line-choices';
import { BestMatches, PeopleList } from './people';

/** From this width the people stand beside the keys. */
const TWO_COLUMNS = 680;
/** The height that everything but the four rows of keys and the Call button takes. */
const AROUND_KEYS = 226;

function NumberField() {
  const theme = useTheme();
  const wide = useWide();
  const { typed, problem, focusRequests } = useDialer();
  const onCall = useCalling(({ calls, placing }) => calls.length > 0 || placing !== null);
  const wanted = usePane().active && wide && !onCall;
  const [focused, setFocused] = useState(false);
  const field = useRef<TextInput>(null);
  // During a call the field lets go of the keyboard, whose digits then go to the other party.
  useEffect(() => (wanted ? field.current?.focus() : field.current?.blur()), [wanted]);
  useEffect(() => void (focusRequests > 0 && field.current?.focus()), [focusRequests]);
  const size = typed === '' ? 20 : Math.max(20, Math.min(36, 500 / typed.length));
  return (
    <TextInput
      ref={field}
      aria-label="Phone number"
      aria-invalid={problem !== null}
      placeholder={wide ? 'Number or name' : 'Phone number'}
      placeholderTextColor={theme.muted}
      value={typed}
      onChangeText={typeNumber}
      onSubmitEditing={() => void dial()}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      blurOnSubmit={false}
      // The keys below are this field's keyboard.
      inputMode={wide ? 'text' : 'none'}
      showSoftInputOnFocus={wide}
      autoComplete="off"
      autoCorrect={false}
      maxLength={200}
      allowFontScaling={false}
      style={[
        styles.number,
        { color: theme.text, fontSize: size, borderColor: focused ? theme.primary.line : 'transparent' },
      ]}
    />
  );
}

export function DialerScreen({ number }: ScreenProps<'Dialer'>) {
  const me = useMe();
  const online = useOnline();
  const { defaultCountry } = useWorkspace();
  const { typed, problem, country } = useDialer();
  const [room, setRoom] = useState({ width: 0, height: 700 });
  const [choosing, setChoosing] = useState(false);
  const beside = room.width >= TWO_COLUMNS;
  const keySize = Math.round(Math.max(52, Math.min(80, (room.height - AROUND_KEYS) / 5.45)));
  const emergency = emergencyIn(typed, country ?? defaultCountry) !== null;
  useCallDraft(typed !== '');
  useEffect(() => void (number && typeNumber(number.replace(/^tel:/i, ''))), [number]);

  const hint = emergency
    ? 'Emergency number'
    : online
      ? problem
      : 'You are offline, so only emergency numbers can be dialled.';
  const viaPhone = me.forwardPhone && (
    <Button
      small
      variant="tinted"
      icon="smartphone"
      label="Call using my phone"
      disabled={!online}
      onPress={() => void dial('phone')}
    />
  );
  return (
    <Screen title="Dialer" actions={viaPhone}>
      <View style={styles.columns} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.pad}>
          <View style={styles.choices}>
            <CountryChoice />
            <CallerIdChoice />
          </View>
          <View>
            <NumberField />
            <View style={styles.hint}>
              {hint ? (
                <Text role="alert" variant="detail" color={online || emergency ? 'danger' : 'muted'} center>
                  {hint}
                </Text>
              ) : (
                !beside && <BestMatches />
              )}
            </View>
          </View>
          <KeyGrid size={keySize} onKey={pressDialKey} onPlus={() => pressDialKey('+')} />
          <View style={[styles.actions, { gap: keySize * 0.28 }]}>
            <View style={{ width: keySize }}>
              {!beside && (
                <IconButton
                  icon="group"
                  label="Colleagues"
                  variant="tinted"
                  size={48}
                  onPress={() => setChoosing(true)}
                />
              )}
            </View>
            <View style={[styles.centred, { width: keySize }]}>
              <CallButton
                icon="call"
                label="Call"
                tone="success"
                size={Math.min(72, keySize + 4)}
                disabled={!online && !emergency}
                onPress={() => void dial()}
              />
            </View>
            <View style={{ width: keySize }}>
              {typed !== '' && (
                <IconButton
                  icon="backspace"
                  label="Erase"
                  tone="neutral"
                  size={48}
                  onPress={eraseDialKey}
                  onLongPress={() => typeNumber('')}
                />
              )}
            </View>
          </View>
        </ScrollView>
        {beside && <PeopleColumn />}
      </View>
      <Sheet flush title="Colleagues" open={choosing} onClose={() => setChoosing(false)}>
        <PeopleList search="" onChosen={() => setChoosing(false)} />
      </Sheet>
    </Screen>
  );
}

function PeopleColumn() {
  const theme = useTheme();
  const typed = useDialer((dialer) => dialer.typed);
  return (
    <View style={[styles.people, { borderColor: theme.border, backgroundColor: theme.surface }]}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <PeopleList captioned search={typed} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  pad: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    padding: 16,
    gap: 12,
  },
  choices: { flexDirection: 'row', gap: 8 },
  number: {
    height: 56,
    minWidth: 0,
    borderBottomWidth: 2,
    textAlign: 'center',
    letterSpacing: 1,
    fontFamily: typeface(300),
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  hint: { minHeight: 44, justifyContent: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'center', alignItems: 'center' },
  centred: { alignItems: 'center' },
  people: { width: 340, borderLeftWidth: StyleSheet.hairlineWidth },
});
