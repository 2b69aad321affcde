// Incoming call: who is calling, which business number they dialled, Decline and Accept.
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { CallButton } from '@/components/call/round-button';
import { Text } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';
import { accept, decline } from '@/lib/calling/call-actions';
import type { AppCall } from '@/lib/calling/store';
import { hasName, lineOf, subtitleOf, titleOf, whyRinging } from '@/lib/calling/wording';
import { SoundPrompt } from './call-warnings';
import { LinePill, Panel, Party } from './panel-parts';

export function IncomingPanel({ call: { live } }: { call: AppCall }) {
  const theme = useTheme();
  const line = lineOf(live);
  const buttons = (
    <>
      <CallButton captioned icon="call-end" label="Decline" tone="danger" onPress={() => decline(live.id)} />
      <CallButton captioned icon="call" label="Accept" tone="success" onPress={() => accept(live.id)} />
    </>
  );
  return (
    <Panel footer={buttons}>
      <View role="alert" style={styles.caller}>
        <Text size={14} weight={500} color="muted" center>
          {whyRinging(live)}
        </Text>
        <View style={[styles.halo, { borderColor: theme.primary.tint }]}>
          <View style={[styles.halo, { borderColor: theme.primary.line }]}>
            <Avatar name={hasName(live) ? titleOf(live) : null} size={110} />
          </View>
        </View>
        <Party title={titleOf(live)} subtitle={subtitleOf(live)} avatar={0} large>
          {line && <LinePill line={line} />}
        </Party>
      </View>
      <SoundPrompt />
    </Panel>
  );
}

const styles = StyleSheet.create({
  caller: { flex: 1, justifyContent: 'center', alignItems: 'center', gap: 20, paddingBottom: 60 },
  halo: { padding: 12, borderRadius: 100, borderWidth: 1 },
});
