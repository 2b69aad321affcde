// Call detail: who it was, what can be done next, its audio, its rating and notes, and what happened step by step.
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { useCallDraft } from '@/components/call/use-call-draft';
import { Group } from '@/components/card';
import { Screen } from '@/components/screen';
import { SettingRow } from '@/components/setting-row';
import { Loaded } from '@/components/states';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useApi } from '@/hooks/use-api';
import { useMe, useMembers, useNumbers, useOnline } from '@/hooks/use-workspace';
import { clockOf, dayOf, markOf, partyOf, timeOf } from '@/lib/call-log/call-wording';
import { callBack, canCallBack } from '@/lib/calling/place-call';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { CallDetail } from '@/shared/model';
import { showNumber } from '@/shared/phone';
import { CallAudio, CallNotes, CallTimeline } from './call-sections';

function Summary({ call }: { call: CallDetail }) {
  const me = useMe();
  const online = useOnline();
  const { nameOf } = useMembers();
  const { numbers, mine } = useNumbers();
  const party = partyOf(call, me.id, nameOf);
  const mark = markOf(call, me.id);
  const { remote, contactId, numberId } = call;
  const line = numbers.find(({ id }) => id === numberId);
  const returnable = canCallBack(call, me.id);
  const dialable = remote?.startsWith('+') ? remote : null;
  const textable = mine.some(({ id, sms }) => id === numberId && sms);
  useCallDraft(returnable);
  return (
    <>
      <View style={styles.hero}>
        <Avatar
          name={call.contactName ?? (call.colleagueId && party)}
          size={80}
          tone={mark.missed ? 'danger' : 'primary'}
        />
        <Text variant="display" center selectable>
          {party}
        </Text>
        {call.contactName && (
          <Text color="muted" selectable>
            {showNumber(remote)}
          </Text>
        )}
        <View style={styles.line}>
          <Tag label={mark.label} tone={mark.tone} />
          <Text variant="detail">
            {dayOf(call.startedAt)}, {timeOf(call.startedAt)}
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        {returnable && (
          <Button
            label="Call back"
            style={styles.wide}
            icon="call"
            tone="success"
            disabled={!online}
            onPress={() => callBack(call, me.id, party)}
          />
        )}
        {dialable && numberId && textable && (
          <Button
            label="Message"
            style={styles.half}
            icon="chat"
            variant="tinted"
            onPress={() => navigate('Thread', { numberId, remote: dialable })}
          />
        )}
        {contactId && (
          <Button
            label="Contact"
            style={styles.half}
            icon="person"
            variant="tinted"
            tone="violet"
            onPress={() => navigate('ContactDetail', { id: contactId })}
          />
        )}
        {!contactId && dialable && (
          <Button
            label="Save contact"
            style={styles.half}
            icon="person-add"
            variant="tinted"
            tone="violet"
            onPress={() => navigate('ContactNew', { phone: dialable })}
          />
        )}
      </View>
      <CallAudio call={call} />
      <Group>
        {call.state === 'completed' && <SettingRow icon="timer" title="Duration" value={clockOf(call.durationSec)} />}
        {line && <SettingRow icon="business" title={line.label || 'Business number'} value={showNumber(line.e164)} />}
        {call.memberId && (
          <SettingRow
            icon={call.leg === 'phone' ? 'smartphone' : 'headset'}
            title={call.direction === 'inbound' ? 'Taken by' : 'Placed by'}
            subtitle={call.leg === 'phone' ? 'On their own phone' : undefined}
            value={nameOf(call.memberId)}
          />
        )}
        {mark.missed && !call.colleagueId && (
          <SettingRow
            icon="call-made"
            title="Returned by"
            value={call.returnedBy ? nameOf(call.returnedBy) : 'Nobody yet'}
          />
        )}
      </Group>
      <CallNotes call={call} title={party} />
      <CallTimeline call={call} />
    </>
  );
}

export function CallDetailScreen({ id }: ScreenProps<'CallDetail'>) {
  const query = useApi('GET /calls/:id', { params: { id } });
  return (
    <Screen scroll title="Call detail">
      <Loaded query={query}>{(call) => <Summary key={call.id} call={call} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wide: { width: '100%' },
  half: { flex: 1 },
  hero: { alignItems: 'center', gap: 6, paddingTop: 8 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'center', gap: 10 },
});
