// Text inputs: the labelled field with its error beside it, and the search box.
import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { TARGET } from '@/constants/theme';
import { typeface } from '@/constants/typeface';
import { useTheme } from '@/hooks/use-theme';
import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  left?: ReactNode;
  right?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

/** The box alone, for a place where its purpose is plain to see. `label` names it for screen readers. */
export function Input({ label, error, left, right, style, onFocus, onBlur, ...rest }: InputProps) {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const accent = error ? theme.danger : theme.primary;
  const frame = {
    backgroundColor: theme.surface,
    borderColor: focused || error ? accent.base : theme.fieldBorder,
    ...(focused && { boxShadow: `0 0 0 3px ${accent.line}` }),
  };
  return (
    <View style={[styles.box, frame, style]}>
      {left && <View style={styles.left}>{left}</View>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={theme.muted}
        maxFontSizeMultiplier={2}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.tall, { color: theme.text }]}
      />
      {right}
    </View>
  );
}

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string | null;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above any control, and its error or hint below. */
export function Labelled({ label, hint, error, children, style }: LabelledProps) {
  return (
    <View style={[styles.labelled, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="detail" color="danger">
          {error}
        </Text>
      ) : (
        hint && <Text variant="detail">{hint}</Text>
      )}
    </View>
  );
}

export const Field = ({ hint, style, ...input }: InputProps & { hint?: string }) => (
  <Labelled label={input.label} hint={hint} error={input.error} style={style}>
    <Input {...input} />
  </Labelled>
);

export const SearchBox = (props: InputProps & { value: string; onChangeText: (text: string) => void }) => (
  <Input
    placeholder={props.label}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    left={<Icon name="search" />}
    right={
      props.value !== '' && (
        <IconButton icon="close" label="Clear" tone="neutral" onPress={() => props.onChangeText('')} />
      )
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  labelled: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: 12 },
  left: { paddingLeft: 12, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontFamily: typeface(400),
    // Safari on an iPhone zooms in on anything smaller.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 96, textAlignVertical: 'top' },
});
