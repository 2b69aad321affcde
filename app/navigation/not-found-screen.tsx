// For a URL that names no screen.
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { replace } from '@/lib/navigation/navigate';

export const NotFoundScreen = () => (
  <Screen>
    <Empty
      icon="search"
      tone="neutral"
      title="There is no such page"
      message="The link may be incomplete or out of date."
      action={{ label: 'Go to Calls', onPress: () => replace('Calls') }}
    />
  </Screen>
);
