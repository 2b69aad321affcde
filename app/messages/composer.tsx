// The bar in which a text is written, with its segment counter.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { COLUMN_WIDTH, TARGET } from '@/constants/theme';
import { typeface } from '@/constants/typeface';
import { useTheme } from '@/hooks/use-theme';
import { measureDraft } from '@/lib/messages/conversation';
import { useDraft } from '@/lib/messages/drafts';
import { isSendKey } from '@/lib/messages/send-key';

const TALLEST = 154;

interface ComposerProps {
  draftName: string;
  /** Gives false to keep the draft, as when the recipient is wrong. */
  onSend: (body: string) => boolean | void;
}

export function Composer({ draftName, onSend }: ComposerProps) {
  const theme = useTheme();
  const [draft, setDraft] = useDraft(draftName);
  const [focused, setFocused] = useState(false);
  const [height, setHeight] = useState(TARGET);
  const { body, counter, problem } = measureDraft(draft);
  const ready = body !== '' && !problem;
  const send = () => {
    if (!ready || onSend(body) === false) return;
    setDraft('');
    setHeight(TARGET);
  };
  const borderColor = problem ? theme.danger.base : focused ? theme.primary.base : theme.fieldBorder;
  return (
    <View style={[styles.bar, { backgroundColor: theme.surface, borderColor: theme.border }]}>
      <View style={styles.line}>
        <View style={[styles.frame, { borderColor, backgroundColor: theme.page }]}>
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Write a text"
            placeholderTextColor={theme.muted}
            maxFontSizeMultiplier={2}
            value={draft}
            onChangeText={setDraft}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
            onKeyPress={(event) => {
              if (!isSendKey(event)) return;
              event.preventDefault();
              send();
            }}
            style={[styles.input, { color: theme.text, height: draft ? Math.min(height, TALLEST) : TARGET }]}
          />
        </View>
        <IconButton icon="send" label="Send" variant="solid" size={TARGET} disabled={!ready} onPress={send} />
      </View>
      <Text
        role={problem ? 'alert' : undefined}
        variant="small"
        color={problem ? 'danger' : 'muted'}
        tabular
        style={styles.counter}
      >
        {problem ?? counter}
      </Text>
    </View>
  );
}

const column = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, paddingHorizontal: 12, paddingTop: 12, paddingBottom: 4, gap: 3 },
  line: { ...column, flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  frame: { flex: 1, borderWidth: 1, borderRadius: 23, overflow: 'hidden' },
  input: {
    minHeight: TARGET,
    paddingHorizontal: 16,
    paddingVertical: 11,
    fontFamily: typeface(400),
    fontSize: 16,
    lineHeight: 22,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { ...column, minHeight: 17, textAlign: 'right', paddingRight: 64 },
});
