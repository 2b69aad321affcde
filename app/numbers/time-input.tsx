// A time of day, in the browser's own time field.
import { TARGET } from '@/constants/theme';
import { typeface } from '@/constants/typeface';
import { useTheme } from '@/hooks/use-theme';

export interface TimeInputProps {
  label: string;
  /** HH:mm, or empty while it is half typed. */
  value: string;
  onChange: (value: string) => void;
}

export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const theme = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        minHeight: TARGET,
        minWidth: 0,
        padding: '0 8px',
        border: `1px solid ${value ? theme.fieldBorder : theme.danger.base}`,
        borderRadius: 10,
        background: theme.surface,
        color: theme.text,
        colorScheme: theme.dark ? 'dark' : 'light',
        fontFamily: typeface(400),
        fontSize: 16,
      }}
    />
  );
}
