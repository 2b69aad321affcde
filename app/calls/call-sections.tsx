// The longer parts of Call detail: audio, rating and notes, and the timeline.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { AudioPlayer } from '@/components/call/audio-player';
import { WrapUpForm } from '@/components/call/wrap-up-form';
import { Card, Section } from '@/components/card';
import { Stars } from '@/components/stars';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useChange, usePagedApi } from '@/hooks/use-api';
import { useTheme } from '@/hooks/use-theme';
import { useMembers } from '@/hooks/use-workspace';
import { api } from '@/lib/api/api';
import { serverUrl } from '@/lib/api/server-address';
import { clockOf, dayOf, timeOf } from '@/lib/call-log/call-wording';
import { tellTimeline } from '@/lib/call-log/timeline-wording';
import { useWrapUps } from '@/lib/call-log/wrap-up';
import { useCalling } from '@/lib/calling/store';
import type { CallDetail } from '@/shared/model';

export function CallAudio({ call }: { call: CallDetail }) {
  const { nameOf } = useMembers();
  const change = useChange('PATCH /calls/:id');
  const params = { id: call.id };
  const linkTo = (audio: 'recording' | 'voicemail') => async () =>
    serverUrl((await api('POST /calls/:id/playback', { params }))[audio] ?? '');
  const markHeard = () => call.voicemailHeardBy === null && change.mutate({ params, body: { voicemailHeard: true } });
  return (
    <>
      {call.voicemailUrl && (
        <Section
          title="Voicemail"
          footer={call.voicemailHeardBy ? `Heard by ${nameOf(call.voicemailHeardBy)}` : 'Not heard yet'}
        >
          <Card>
            <AudioPlayer
              label="Voicemail"
              getUri={linkTo('voicemail')}
              seconds={call.voicemailSec}
              onPlay={markHeard}
            />
          </Card>
        </Section>
      )}
      {call.recordingUrl && (
        <Section title="Recording">
          <Card>
            <AudioPlayer label="Recording" getUri={linkTo('recording')} seconds={call.durationSec} />
          </Card>
        </Section>
      )}
    </>
  );
}

export function CallNotes({ call, title }: { call: CallDetail; title: string }) {
  const { border } = useTheme();
  const { nameOf } = useMembers();
  const { items, query } = usePagedApi('GET /notes', { query: { callId: call.id } });
  // The call panel edits the same draft, and one form at a time is enough.
  const wrappingUp = useWrapUps(({ open }) => open?.callId === call.id);
  const live = useCalling(({ calls }) => calls.some((other) => other.live.id === call.id));
  const editable = !wrappingUp && !live;
  return (
    <Section
      title={call.answeredAt ? 'Rating and notes' : 'Notes'}
      footer={call.rateable ? 'A rating can be changed for 24 hours.' : undefined}
    >
      <Card style={styles.stack}>
        {(call.rating !== null || call.disposition !== null) && (
          <View style={styles.rating}>
            <Stars value={call.rating} size={22} />
            {call.disposition && <Tag label={call.disposition} tone="primary" />}
          </View>
        )}
        {items.map((note) => (
          <View key={note.id} style={[styles.note, { borderColor: border }]}>
            <Text selectable>{note.text}</Text>
            <Text variant="small">
              {nameOf(note.authorId)} · {dayOf(note.createdAt)}, {timeOf(note.createdAt)}
            </Text>
          </View>
        ))}
        {query.hasNextPage && (
          <Button small variant="plain" label="Older notes" onPress={() => void query.fetchNextPage()} />
        )}
        {query.isError && (
          <Button small variant="plain" label="Load the notes again" onPress={() => void query.refetch()} />
        )}
        {editable ? (
          <CallEditor call={call} title={title} />
        ) : (
          <Text variant="detail">You are writing about this call in the call panel.</Text>
        )}
      </Card>
    </Section>
  );
}

/** Folded until it is wanted, or until there is a draft to finish. */
function CallEditor({ call, title }: { call: CallDetail; title: string }) {
  const [unfolded, setUnfolded] = useState(false);
  const drafted = useWrapUps(({ drafts }) => call.id in drafts);
  if (unfolded || drafted) {
    return (
      <WrapUpForm
        callId={call.id}
        title={title}
        saved={call.rateable ? call : null}
        onSaved={() => setUnfolded(false)}
      />
    );
  }
  const label = !call.rateable ? 'Add a note' : call.rating === null ? 'Rate & note' : 'Change rating or add a note';
  return <Button small variant="tinted" icon="edit" label={label} onPress={() => setUnfolded(true)} />;
}

export function CallTimeline({ call }: { call: CallDetail }) {
  const theme = useTheme();
  const lines = tellTimeline(call, useMembers().nameOf);
  if (lines.length === 0) return null;
  return (
    <Section title="What happened">
      <Card role="list" style={styles.steps}>
        {lines.map(({ at, text, tone }, index) => (
          <View key={index} role="listitem" style={styles.step}>
            <Text variant="small" tabular style={styles.offset}>
              {clockOf((Date.parse(at) - Date.parse(call.startedAt)) / 1000)}
            </Text>
            <View style={[styles.dot, { backgroundColor: theme[tone === 'muted' ? 'neutral' : tone].base }]} />
            <Text size={14} style={styles.told}>
              {text}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 14 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  note: { gap: 2, paddingLeft: 12, borderLeftWidth: 3 },
  steps: { gap: 10 },
  step: { flexDirection: 'row', gap: 10 },
  offset: { minWidth: 36, marginTop: 1, textAlign: 'right' },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: 4 },
  told: { flex: 1 },
});
