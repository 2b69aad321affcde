// The frame of the screens that come before a workspace: the form, and beside it in a wide window what the product is.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useWide } from '@/hooks/use-layout';
import { AlwaysDark } from '@/hooks/use-theme';

const PROMISES: [IconName, string][] = [
  ['public', 'Local and toll-free numbers in 58 countries'],
  ['phone-forwarded', 'Answer here, in the phone app, or on your own phone with no internet'],
  ['contacts', 'Every call, text and note beside the customer it belongs to'],
];

const Brand = () => (
  <View style={styles.line}>
    <Logo size={36} />
    <Text size={17} weight={700}>
      Cloud Phone System
    </Text>
  </View>
);

const Introduction = () => (
  <AlwaysDark>
    <View role="complementary" style={styles.introduction}>
      <Brand />
      <View style={styles.pitch}>
        <Text size={36} weight={700}>
          Your team’s phone, wherever they work.
        </Text>
        {PROMISES.map(([icon, promise]) => (
          <View key={icon} style={styles.line}>
            <Icon name={icon} size={22} color="success" />
            <Text size={16} color="neutral" style={styles.fill}>
              {promise}
            </Text>
          </View>
        ))}
      </View>
    </View>
  </AlwaysDark>
);

export function Door({ title, lead, children }: { title: string; lead?: string; children: ReactNode }) {
  const wide = useWide();
  return (
    <View style={styles.halves}>
      {wide && <Introduction />}
      <View role="main" style={styles.fill}>
        <Screen scroll maxWidth={420}>
          <View style={styles.form}>
            {!wide && <Brand />}
            <View style={styles.heading}>
              <Text role="heading" aria-level={1} variant="display">
                {title}
              </Text>
              {lead && <Text color="muted">{lead}</Text>}
            </View>
            {children}
          </View>
        </Screen>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  introduction: { width: '42%', maxWidth: 600, padding: 48, backgroundColor: '#0D1F3C' },
  pitch: { flex: 1, justifyContent: 'center', gap: 24, paddingBottom: 36 },
  form: { flexGrow: 1, justifyContent: 'center', gap: 16, padding: 8 },
  heading: { gap: 6, marginVertical: 8 },
});
