// A contact's calls, texts and notes, newest first, under the box for a new note.
import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { DayGroups } from '@/components/day-groups';
import { Input } from '@/components/field';
import { IconTile } from '@/components/icon';
import { Row } from '@/components/row';
import { Stars } from '@/components/stars';
import { Text } from '@/components/text';
import { useChange, usePagedApi } from '@/hooks/use-api';
import { useMe, useMembers } from '@/hooks/use-workspace';
import { clockOf, markOf, timeOf } from '@/lib/call-log/call-wording';
import { LONGEST_NOTE } from '@/lib/call-log/wrap-up';
import { keepNote, useContactDrafts } from '@/lib/contacts/drafts';
import { navigate } from '@/lib/navigation/navigate';
import type { TimelineEntry } from '@/shared/api/contacts';

function Entry({ entry }: { entry: TimelineEntry }) {
  const me = useMe();
  const { nameOf } = useMembers();
  const time = <Text variant="small">{timeOf(entry.at)}</Text>;
  switch (entry.type) {
    case 'call': {
      const { call } = entry;
      const { label, icon, tone } = markOf(call, me.id);
      const facts = [
        call.memberId && nameOf(call.memberId),
        call.answeredAt && call.endedAt && clockOf(call.durationSec),
        call.disposition,
      ];
      return (
        <Row
          title={call.state === 'completed' || label === 'Missed' ? `${label} call` : label}
          badge={call.rating && <Stars value={call.rating} size={12} />}
          subtitle={facts.filter(Boolean).join(' · ') || undefined}
          left={<IconTile name={icon} tone={tone} />}
          right={time}
          onPress={() => navigate('CallDetail', { id: call.id })}
        />
      );
    }
    case 'message': {
      const { direction, state, body, numberId, remote } = entry.message;
      const outbound = { queued: 'Text queued', failed: 'Text failed' }[state as string] ?? 'Text sent';
      return (
        <Row
          title={direction === 'in' ? 'Text received' : outbound}
          subtitle={body}
          lines={2}
          left={<IconTile name="chat" tone={state === 'failed' ? 'danger' : 'primary'} />}
          right={time}
          onPress={() => navigate('Thread', { numberId, remote })}
        />
      );
    }
    case 'note': {
      const { authorId, callId, text } = entry.note;
      return (
        <Row
          title={`${callId ? 'Call note' : 'Note'} by ${nameOf(authorId)}`}
          subtitle={
            <Text size={14} selectable>
              {text}
            </Text>
          }
          left={<IconTile name="notes" tone="violet" />}
          right={time}
        />
      );
    }
  }
}

function NoteBox({ contactId }: { contactId: string }) {
  const draft = useContactDrafts(({ notes }) => notes[contactId]);
  const write = useChange('POST /notes', {
    refresh: ['/contacts/:id/timeline'],
    onSuccess: () => keepNote(contactId, ''),
  });
  return (
    <Section title="Timeline">
      <Input
        multiline
        label="Note"
        placeholder="Write a note"
        maxLength={LONGEST_NOTE}
        readOnly={write.isPending}
        value={draft?.text ?? ''}
        onChangeText={(text) => keepNote(contactId, text)}
      />
      {draft && (
        <Button
          label="Add note"
          disabled={!draft.text.trim()}
          busy={write.isPending}
          onPress={() => write.mutate({ body: { contactId, ...draft } })}
        />
      )}
    </Section>
  );
}

const NOTHING_YET = {
  icon: 'history',
  tone: 'neutral',
  title: 'Nothing yet',
  message: 'Calls, texts and notes with this contact appear here.',
} as const;

export function Timeline({ contactId }: { contactId: string }) {
  const entries = usePagedApi('GET /contacts/:id/timeline', { params: { id: contactId }, query: { limit: 30 } });
  return (
    <>
      <NoteBox contactId={contactId} />
      <DayGroups {...entries} timeOf={({ at }) => at} empty={NOTHING_YET}>
        {(entry) => <Entry entry={entry} />}
      </DayGroups>
    </>
  );
}
