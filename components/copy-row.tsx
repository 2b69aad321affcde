// A link or a secret, shown whole, with a button that copies it.
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { flash, flashError } from '@/lib/flash';
import { Button } from './button';
import { Card } from './card';
import { Text } from './text';

export function CopyRow({ text }: { text: string }) {
  const copy = () =>
    setStringAsync(text).then(
      (done) => (done ? flash('Copied') : flashError('Select the text and copy it.')),
      flashError,
    );
  return (
    <Card style={{ flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingRight: 8 }}>
      <View style={{ flex: 1 }}>
        <Text selectable size={13}>
          {text}
        </Text>
      </View>
      <Button small variant="tinted" icon="content-copy" label="Copy" onPress={() => void copy()} />
    </Card>
  );
}
