// Transfer: choosing the colleague, and the word with them that may come first.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { MemberRow } from '@/components/call/member-row';
import { Card } from '@/components/card';
import { Segments } from '@/components/choices';
import { SearchBox } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { Empty, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { useMe, useMembers } from '@/hooks/use-workspace';
import { cancelTransfer, completeTransfer, transfer } from '@/lib/calling/call-actions';
import { findColleagues } from '@/lib/calling/colleagues';
import type { LiveCall } from '@/shared/live-call';

const SEARCH_FROM = 7;
const MANNERS = [
  { value: false, label: 'Straight away' },
  { value: true, label: 'Talk first' },
];

export function TransferSheet({ callId, onClose }: { callId: string; onClose: () => void }) {
  const { query, members } = useMembers();
  const [consult, setConsult] = useState(false);
  const [search, setSearch] = useState('');
  const found = findColleagues(members, useMe().id, search);
  const searchable = members.length >= SEARCH_FROM;
  const top = (
    <View style={styles.stack}>
      <Segments label="How to hand over" options={MANNERS} value={consult} onChange={setConsult} />
      <Text variant="detail" center>
        {consult
          ? 'The caller waits on hold while you talk to your colleague.'
          : 'You leave the call. It comes back to you if nobody answers.'}
      </Text>
      {searchable && <SearchBox label="Search colleagues" value={search} onChangeText={setSearch} />}
    </View>
  );
  return (
    <Sheet open flush tall={searchable} title="Transfer to a colleague" top={top} onClose={onClose}>
      <Loaded query={query}>
        {() =>
          found.length === 0 ? (
            <Empty
              icon="group"
              tone="neutral"
              title="No colleague found"
              message="An Admin can invite people in Team."
            />
          ) : (
            found.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                disabled={member.status !== 'available'}
                onPress={() => {
                  onClose();
                  transfer(callId, member.id, consult);
                }}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}

interface ConsultationProps {
  callId: string;
  transfer: NonNullable<LiveCall['transfer']>;
}

export const Consultation = ({ callId, transfer: { to, answered } }: ConsultationProps) => (
  <Card tone="primary" style={styles.stack}>
    <View style={styles.line}>
      <Avatar name={to.name} />
      <View role="status" style={styles.grows}>
        <Text variant="strong" numberOfLines={1}>
          {to.name}
        </Text>
        <Text variant="detail" color={answered ? 'success' : 'muted'}>
          {answered ? 'Talking privately' : 'Ringing'}
        </Text>
      </View>
    </View>
    <View style={styles.line}>
      <Button
        small
        variant="outline"
        tone="neutral"
        label="Back to caller"
        onPress={() => cancelTransfer(callId)}
        style={styles.grows}
      />
      <Button small label="Hand over" onPress={() => completeTransfer(callId)} style={styles.grows} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  stack: { gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grows: { flex: 1 },
});
