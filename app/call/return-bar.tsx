// The green bar that follows a member around a phone while their call goes on.
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { foremost, setExpanded, useCalling } from '@/lib/calling/store';
import { statusOf, titleOf, whereIs, whyRinging } from '@/lib/calling/wording';
import { CallTimer } from './panel-parts';

export function ReturnBar() {
  const theme = useTheme();
  const call = useCalling(foremost);
  if (!call) return null;
  const { live, role } = call;
  const state =
    role === 'ringing' ? whyRinging(live) : (statusOf(call).text ?? (role === 'elsewhere' && whereIs(live)));
  return (
    <Press
      aria-label="Return to call"
      onPress={() => setExpanded(true)}
      style={[styles.bar, { backgroundColor: theme.success.fill }]}
    >
      <Icon name={call.muted ? 'mic-off' : 'phone-in-talk'} size={18} color="onFill" />
      <Text size={14} weight={600} color="onFill" numberOfLines={1} style={styles.words}>
        {[titleOf(live), state].filter(Boolean).join(' · ')}
      </Text>
      {live.answeredAt && role !== 'ringing' && (
        <CallTimer since={live.answeredAt} size={14} weight={600} color="onFill" />
      )}
      <Icon name="chevron-right" color="onFill" />
    </Press>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TARGET, paddingLeft: 16, paddingRight: 10 },
  words: { flex: 1 },
});
