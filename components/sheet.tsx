// A modal panel: it rises from the bottom of a phone, and stands in the middle of a wide window.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { useModalsHeld } from '@/lib/navigation/modals';
import { IconButton } from './button';
import { Text } from './text';

interface SheetProps {
  title: string;
  open: boolean;
  onClose: () => void;
  /** Stays above the scrolling body, such as a search box. */
  top?: ReactNode;
  /** For rows that run from edge to edge. */
  flush?: boolean;
  /** Keeps the height steady while a search narrows the rows. */
  tall?: boolean;
  children: ReactNode;
}

export function Sheet({ title, open, onClose, top, flush, tall, children }: SheetProps) {
  const theme = useTheme();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const held = useModalsHeld();
  if (!open || held) return null;
  const ground = { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom: wide ? 0 : bottom };
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: theme.scrim, justifyContent: wide ? 'center' : 'flex-end' }]}
      >
        <View style={[styles.panel, wide && styles.floating, tall && styles.tall, ground]}>
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} />
          </View>
          {top && <View style={styles.top}>{top}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!flush && styles.body}>
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    maxHeight: '85%',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    overflow: 'hidden',
  },
  floating: { maxWidth: 460, borderRadius: 20, borderWidth: 1 },
  tall: { height: '70%' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, padding: 8 },
  title: { flex: 1 },
  top: { paddingHorizontal: 20, paddingBottom: 12 },
  body: { padding: 20, paddingTop: 4, gap: 16 },
});
