// A time of day, as a button that opens Android's clock dialog.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Button } from '@/components/button';
import { pickerTime } from '@/lib/numbers/picker-time';
import type { TimeInputProps } from './time-input';

export const TimeInput = ({ label, value, onChange }: TimeInputProps) => (
  <Button
    variant="outline"
    tone="neutral"
    label={value}
    aria-label={`${label}: ${value}`}
    onPress={() => DateTimePickerAndroid.open({ is24Hour: true, ...pickerTime(value, onChange) })}
  />
);
