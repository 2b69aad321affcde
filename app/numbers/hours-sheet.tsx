// Edits a number's business hours.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { Chip } from '@/components/choices';
import { Select } from '@/components/picker';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useChange } from '@/hooks/use-api';
import { useWorkspace } from '@/hooks/use-workspace';
import { timeZoneOptions } from '@/lib/numbers/time-zones';
import { officeWeek, periodRemark, WEEK, withDay, withTimes } from '@/lib/numbers/week';
import type { BusinessHours, PhoneNumber } from '@/shared/model';
import { TimeInput } from './time-input';

interface DayProps {
  day: (typeof WEEK)[number];
  hours: BusinessHours;
  onChange: (hours: BusinessHours) => void;
}

function Day({ day: { dow, name }, hours, onChange }: DayProps) {
  const periods = hours.days.filter((period) => period.dow === dow);
  const open = periods.length > 0;
  return (
    <View style={styles.day}>
      <View style={styles.name}>
        <Chip
          label={name.slice(0, 3)}
          aria-label={name}
          selected={open}
          onPress={() => onChange(withDay(hours, dow, !open))}
        />
      </View>
      <View style={styles.periods}>
        {!open && <Text color="muted">Closed</Text>}
        {periods.map((period, index) => (
          <View key={index} style={styles.period}>
            <TimeInput
              label={`${name} opens`}
              value={period.open}
              onChange={(time) => onChange(withTimes(hours, period, { open: time }))}
            />
            <Text color="muted">–</Text>
            <TimeInput
              label={`${name} closes`}
              value={period.close}
              onChange={(time) => onChange(withTimes(hours, period, { close: time }))}
            />
            {periodRemark(period) && <Text variant="small">{periodRemark(period)}</Text>}
          </View>
        ))}
      </View>
    </View>
  );
}

export function HoursSheet({ number, onClose }: { number: PhoneNumber; onClose: () => void }) {
  const { timeZone } = useWorkspace();
  const [hours, setHours] = useState(number.hours ?? officeWeek(timeZone));
  const save = useChange('PATCH /numbers/:id', { form: true, onSuccess: onClose });
  return (
    <Sheet open title="Business hours" onClose={onClose}>
      <Select
        label="Time zone"
        options={timeZoneOptions(hours.tz, timeZone)}
        value={hours.tz}
        onChange={(tz) => setHours({ ...hours, tz })}
      />
      <View style={styles.week}>
        {WEEK.map((day) => (
          <Day key={day.dow} day={day} hours={hours} onChange={setHours} />
        ))}
      </View>
      <FormProblem message={save.error?.message ?? null} />
      <Button
        label="Save hours"
        busy={save.isPending}
        onPress={() => save.mutate({ params: { id: number.id }, body: { hours } })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  week: { gap: 6 },
  day: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { width: 60 },
  periods: { flex: 1, gap: 6 },
  period: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
