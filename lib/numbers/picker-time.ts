// The phones' time pickers work in dates, and business hours in HH:mm.
import type { DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';

export const pickerTime = (time: string, onChange: (time: string) => void) => ({
  mode: 'time' as const,
  // A fixed day on which no clock changed, so that every time exists.
  value: new Date(2001, 5, 15, Number(time.slice(0, 2)), Number(time.slice(3))),
  onChange(event: DateTimePickerEvent, chosen?: Date) {
    if (event.type === 'set' && chosen) onChange(format(chosen, 'HH:mm'));
  },
});
