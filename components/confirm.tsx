// The app's own confirmation dialog, since the platform's alert does nothing on the web.
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  /** The label of the button that agrees. */
  action: string;
  danger?: boolean;
}

const useQuestion = create<{ asked: (Question & { answer: (agreed: boolean) => void }) | null }>(() => ({
  asked: null,
}));

export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useQuestion.setState({ asked: null });
      resolve(agreed);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost() {
  const { asked } = useQuestion();
  if (!asked) return null;
  return (
    <Sheet open title={asked.title} onClose={() => asked.answer(false)}>
      <Text color="muted">{asked.message}</Text>
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="outline"
          tone="neutral"
          onPress={() => asked.answer(false)}
          style={styles.half}
        />
        <Button
          label={asked.action}
          tone={asked.danger ? 'danger' : 'primary'}
          onPress={() => asked.answer(true)}
          style={styles.half}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 12 }, half: { flex: 1 } });
