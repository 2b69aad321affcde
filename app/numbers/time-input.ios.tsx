// A time of day, in iOS's compact picker.
import DateTimePicker from '@react-native-community/datetimepicker';
import { pickerTime } from '@/lib/numbers/picker-time';
import type { TimeInputProps } from './time-input';

export const TimeInput = ({ label, value, onChange }: TimeInputProps) => (
  <DateTimePicker display="compact" accessibilityLabel={label} {...pickerTime(value, onChange)} />
);
