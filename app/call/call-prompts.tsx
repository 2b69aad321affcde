// What stops a call before it starts: no microphone, or an emergency number that this app can't carry.
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { capture } from '@/lib/audio/capture';
import { dismissBlocked, dismissEmergency, setExpanded, useCalling } from '@/lib/calling/store';
import { MICROPHONE_PROBLEMS } from '@/lib/calling/wording';
import { flashError } from '@/lib/flash';
import { navigate } from '@/lib/navigation/navigate';

const instead = (step: () => void) => () => {
  dismissBlocked();
  step();
};

export function CallPrompts() {
  const blocked = useCalling((calling) => calling.blocked);
  const emergency = useCalling((calling) => calling.emergency);

  if (emergency) {
    return (
      <Sheet open title={`Use a phone to call ${emergency}`} onClose={dismissEmergency}>
        <Text role="alert" size={17}>
          This app can’t reach emergency services. Dial {emergency} from a mobile or desk phone now.
        </Text>
        <Button label="Understood" tone="danger" onPress={dismissEmergency} />
      </Sheet>
    );
  }
  if (!blocked) return null;
  const { problem, retry, viaOwnPhone } = blocked;
  const { openSettings } = capture;
  return (
    <Sheet open title={MICROPHONE_PROBLEMS[problem].title} onClose={dismissBlocked}>
      <Text color="muted">{MICROPHONE_PROBLEMS[problem].advice}</Text>
      {problem === 'denied' && openSettings && (
        <Button label="Open settings" onPress={() => void openSettings().catch(flashError)} />
      )}
      {problem !== 'insecure' && <Button label="Try again" variant="tinted" onPress={instead(retry)} />}
      {viaOwnPhone ? (
        <Button label="Call using my phone" icon="smartphone" tone="success" onPress={instead(viaOwnPhone)} />
      ) : (
        <Button
          label="Use my own phone instead"
          variant="plain"
          onPress={instead(() => {
            setExpanded(false);
            navigate('OwnPhone');
          })}
        />
      )}
    </Sheet>
  );
}
