// One choice among many: a sheet of options, searchable when long, and the field that opens it.
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { fold } from '@/shared/folding';
import { Labelled, SearchBox } from './field';
import { Icon } from './icon';
import { Press } from './press';
import { Row } from './row';
import { Sheet } from './sheet';
import { Empty } from './states';
import { Text } from './text';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  left?: ReactNode;
  /** More words that the search matches. */
  keywords?: string;
  disabled?: boolean;
}

interface Choosing<Value> {
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  /** Replaces the plain search of the options' words. */
  search?: (text: string) => PickerOption<Value>[];
}

export interface PickerSheetProps<Value> extends Choosing<Value> {
  title: string;
  open: boolean;
  onClose: () => void;
}

const SEARCH_FROM = 10;

export function PickerSheet<Value>(props: PickerSheetProps<Value>) {
  const { title, open, onClose, options, value, onChange } = props;
  const [search, setSearch] = useState('');
  if (!open) return null;
  const searchable = options.length >= SEARCH_FROM;
  const wanted = fold(search);
  const found =
    props.search?.(search) ??
    options.filter(({ label, detail = '', keywords = '' }) => fold(`${label} ${detail} ${keywords}`).includes(wanted));
  const close = () => {
    setSearch('');
    onClose();
  };
  const choose = (option?: PickerOption<Value>) => {
    if (!option || option.disabled) return;
    close();
    onChange(option.value);
  };
  const searchBox = (
    <SearchBox
      autoFocus
      label="Search"
      value={search}
      onChangeText={setSearch}
      onSubmitEditing={() => choose(found[0])}
    />
  );
  return (
    <Sheet open flush title={title} onClose={close} tall={searchable} top={searchable && searchBox}>
      {found.map((option) => (
        <Row
          key={String(option.value)}
          title={option.label}
          subtitle={option.detail}
          lines={2}
          left={option.left}
          disabled={option.disabled}
          selected={option.value === value}
          right={option.value === value && <Icon name="check" color="primary" />}
          onPress={() => choose(option)}
        />
      ))}
      {found.length === 0 && <Empty icon="search" tone="neutral" title="Nothing to choose" />}
    </Sheet>
  );
}

export interface SelectProps<Value> extends Choosing<Value> {
  label: string;
  placeholder?: string;
  hint?: string;
  error?: string | null;
  disabled?: boolean;
}

export function Select<Value>({ label, placeholder = 'Choose', hint, error, disabled, ...choice }: SelectProps<Value>) {
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const frame = { backgroundColor: theme.surface, borderColor: error ? theme.danger.base : theme.fieldBorder };
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Press
        aria-label={`${label}: ${chosen?.label ?? placeholder}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, frame]}
      >
        {chosen?.left}
        <Text size={16} color={chosen ? 'text' : 'muted'} numberOfLines={1} style={styles.chosen}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="expand-more" />
      </Press>
      <PickerSheet title={label} open={open} onClose={() => setOpen(false)} {...choice} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 46,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 12,
  },
  chosen: { flex: 1 },
});
