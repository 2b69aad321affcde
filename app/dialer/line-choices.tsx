// The dialer's two choices: the country whose local form is typed, and the business number that the other party sees.
import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { CountrySheet, Flag } from '@/components/country-picker';
import { Icon } from '@/components/icon';
import { PickerSheet } from '@/components/picker';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';
import { useMe, useNumbers, useWorkspace } from '@/hooks/use-workspace';
import { useDialer } from '@/lib/calling/dialer-store';
import { callerIdsOf } from '@/lib/calling/place-call';
import { navigate } from '@/lib/navigation/navigate';
import { ALL_COUNTRIES, callingCode, countryName, flagOf } from '@/shared/countries';
import { countryOf, mostLocalNumber, readNumber, showNumber } from '@/shared/phone';

interface ChoiceProps {
  label: string;
  value: string;
  /** How a screen reader says the value. */
  spoken?: string;
  open: boolean;
  onPress: () => void;
  style?: ViewStyle;
  children?: ReactNode;
}

function Choice({ label, value, spoken = value, open, onPress, style, children }: ChoiceProps) {
  const { primary } = useTheme();
  return (
    <>
      <Press
        role="combobox"
        aria-label={`${label}: ${spoken}`}
        aria-expanded={open}
        onPress={onPress}
        style={[styles.choice, { backgroundColor: primary.tint, borderColor: primary.line }, style]}
      >
        <View style={styles.words}>
          <Text size={11} weight={600} color="muted">
            {label}
          </Text>
          <Text size={14} weight={600} numberOfLines={1}>
            {value}
          </Text>
        </View>
        <Icon name="expand-more" size={18} color="primary" />
      </Press>
      {open && children}
    </>
  );
}

/** The typed number if it is whole, and the country that it is in. */
function useDestination(): { e164: string | null; country: string } {
  const { defaultCountry } = useWorkspace();
  const { typed, country } = useDialer();
  const read = readNumber(typed, country ?? defaultCountry);
  const e164 = 'e164' in read ? read.e164 : null;
  return { e164, country: (e164 && countryOf(e164)) ?? country ?? defaultCountry };
}

export function CountryChoice() {
  const [open, setOpen] = useState(false);
  const { country } = useDestination();
  return (
    <Choice
      label="Country"
      value={`${flagOf(country)} ${callingCode(country)}`}
      spoken={countryName(country)}
      open={open}
      onPress={() => setOpen(true)}
    >
      <CountrySheet
        open
        title="Country"
        countries={ALL_COUNTRIES}
        value={country}
        onChange={(chosen) => useDialer.setState({ country: chosen, problem: null })}
        onClose={() => setOpen(false)}
      />
    </Choice>
  );
}

export function CallerIdChoice() {
  const [open, setOpen] = useState(false);
  const { numbers, query } = useNumbers();
  const lines = callerIdsOf(numbers, useMe().id);
  const numberId = useDialer((dialer) => dialer.numberId);
  const { e164, country } = useDestination();
  const chosen = lines.find(({ id }) => id === numberId);
  const line = chosen ?? mostLocalNumber(lines, e164 ?? callingCode(country));
  const none = query.data ? 'No number assigned to you' : '…';
  const options = [
    {
      value: null,
      label: 'Automatic',
      detail: 'Whichever of your numbers looks most local',
      left: <Icon name="public" size={24} />,
    },
    ...lines.map((number) => ({
      value: number.id,
      label: showNumber(number.e164),
      detail: number.label || countryName(number.country),
      left: <Flag country={number.country} />,
    })),
  ];
  return (
    <Choice
      label="Caller ID"
      value={line ? [showNumber(line.e164), line.label].filter(Boolean).join(' · ') : none}
      open={open}
      onPress={() => (line ? setOpen(true) : navigate('Numbers'))}
      style={styles.grows}
    >
      <PickerSheet<string | null>
        open
        title="Caller ID"
        options={options}
        value={chosen?.id ?? null}
        onChange={(id) => useDialer.setState({ numberId: id })}
        onClose={() => setOpen(false)}
      />
    </Choice>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingVertical: 7,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: 12,
    borderWidth: 1,
  },
  words: { flexShrink: 1 },
  grows: { flex: 1 },
});
