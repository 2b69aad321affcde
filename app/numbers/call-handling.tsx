// What happens to a call on a number: how it rings, when it is open, its greeting and its recording.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { AudioPlayer } from '@/components/call/audio-player';
import { Card, Group, Section } from '@/components/card';
import { Segments } from '@/components/choices';
import { confirm } from '@/components/confirm';
import { Labelled } from '@/components/field';
import { SettingRow, SwitchRow } from '@/components/setting-row';
import { Tag } from '@/components/tag';
import { useChange } from '@/hooks/use-api';
import { api } from '@/lib/api/api';
import { serverUrl } from '@/lib/api/server-address';
import { recordGreeting } from '@/lib/calling/place-call';
import { serverNow } from '@/lib/events/socket';
import { summaryOf } from '@/lib/numbers/week';
import { MODE_WORDS, optionsOf, STRATEGY_WORDS } from '@/lib/numbers/wording';
import type { Sent } from '@/shared/api';
import { isOpen } from '@/shared/hours';
import type { PhoneNumber } from '@/shared/model';
import { HoursSheet } from './hours-sheet';

interface Props {
  number: PhoneNumber;
  /** Left out for those who may only look. */
  onChange?: (changes: Sent<'PATCH /numbers/:id', 'body'>) => void;
}

const UNANSWERED = 'A call that nobody takes in 60 seconds goes to voicemail.';

function Ringing({ number, onChange }: Props) {
  const strategy = STRATEGY_WORDS[number.ringStrategy];
  const mode = MODE_WORDS[number.forwardMode];
  if (!onChange) {
    return (
      <Group title="Ringing" footer={UNANSWERED}>
        <SettingRow icon="ring-volume" title={strategy.label} subtitle={strategy.hint} />
        <SettingRow icon="phone-forwarded" tone="success" title={mode.label} subtitle={mode.hint} />
      </Group>
    );
  }
  return (
    <Section title="Ringing" footer={UNANSWERED}>
      <Card style={styles.spaced}>
        <Labelled label="Ring strategy" hint={strategy.hint}>
          <Segments
            label="Ring strategy"
            options={optionsOf(STRATEGY_WORDS)}
            value={number.ringStrategy}
            onChange={(ringStrategy) => onChange({ ringStrategy })}
          />
        </Labelled>
        <Labelled label="Forwarding" hint={mode.hint}>
          <Segments
            label="Forwarding"
            options={optionsOf(MODE_WORDS)}
            value={number.forwardMode}
            onChange={(forwardMode) => onChange({ forwardMode })}
          />
        </Labelled>
      </Card>
    </Section>
  );
}

function Hours({ number, onChange }: Props) {
  const [editing, setEditing] = useState(false);
  const { hours } = number;
  const open = isOpen(hours, serverNow());

  async function stayOpen() {
    const message = 'Calls will ring at any time, and the hours that you set will be forgotten.';
    if (await confirm({ title: 'Always open?', message, action: 'Always open' })) onChange?.({ hours: null });
  }

  return (
    <Group title="Business hours" footer={hours ? 'Outside these hours, calls go straight to voicemail.' : undefined}>
      {onChange && (
        <SwitchRow
          icon="schedule"
          tone="warning"
          title="Always open"
          value={!hours}
          onChange={(always) => (always ? void stayOpen() : setEditing(true))}
        />
      )}
      {!onChange && !hours && <SettingRow icon="schedule" tone="warning" title="Always open" />}
      {hours && (
        <SettingRow
          icon="business"
          tone="neutral"
          title={summaryOf(hours)}
          subtitle={hours.tz.replaceAll('_', ' ')}
          right={<Tag dot label={open ? 'Open' : 'Closed'} tone={open ? 'success' : 'neutral'} />}
          onPress={onChange && (() => setEditing(true))}
        />
      )}
      {editing && <HoursSheet number={number} onClose={() => setEditing(false)} />}
    </Group>
  );
}

function Greeting({ number: { id, greetingId }, onChange }: Props) {
  const remove = useChange('DELETE /numbers/:id/greeting');
  const link = async () => serverUrl((await api('POST /numbers/:id/greeting/playback', { params: { id } })).greeting);

  async function dropGreeting() {
    const message = 'Your recording is deleted, and callers hear the standard greeting.';
    if (await confirm({ title: 'Remove the greeting?', message, action: 'Remove', danger: true }))
      remove.mutate({ params: { id } });
  }

  return (
    <Group title="Voicemail">
      <SettingRow
        icon="voicemail"
        tone="violet"
        title={greetingId ? 'Your own greeting' : 'Standard greeting'}
        subtitle="What callers hear before the tone."
        actions={
          onChange && (
            <Button small variant="tinted" icon="mic" label="Record" onPress={() => void recordGreeting(id)} />
          )
        }
      />
      {greetingId && (
        <View style={styles.player}>
          <AudioPlayer key={greetingId} label="Greeting" getUri={link} />
          {onChange && (
            <Button small variant="plain" tone="danger" label="Remove greeting" onPress={() => void dropGreeting()} />
          )}
        </View>
      )}
    </Group>
  );
}

export function CallHandling({ number, onChange }: Props) {
  const recording = {
    icon: 'fiber-manual-record',
    tone: 'danger',
    title: 'Record calls',
    subtitle: 'Callers are told before recording starts.',
  } as const;
  return (
    <>
      <Ringing number={number} onChange={onChange} />
      <Hours number={number} onChange={onChange} />
      <Greeting number={number} onChange={onChange} />
      <Group title="Recording">
        {onChange ? (
          <SwitchRow {...recording} value={number.recording} onChange={(on) => onChange({ recording: on })} />
        ) : (
          <SettingRow {...recording} value={number.recording ? 'On' : 'Off'} />
        )}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({ spaced: { gap: 18 }, player: { padding: 12, gap: 4 } });
