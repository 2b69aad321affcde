// "Test my audio": reads an echo call for what works and what doesn't.
import { create } from 'zustand';
import { startAudioTest } from './place-call';
import { type Calling, useCalling } from './store';
import { MICROPHONE_PROBLEMS } from './wording';

export interface Finding {
  good: boolean;
  text: string;
}

export interface AudioFindings {
  permission?: Finding;
  network?: Finding;
  microphone?: Finding;
}

export const useAudioFindings = create<AudioFindings>(() => ({}));

const good = (text: string): Finding => ({ good: true, text });
const bad = (text: string): Finding => ({ good: false, text });
const NO_AUDIO = bad('No audio gets through. A firewall may block UDP; your Admin can set up a TURN server.');

function findingsOf({ calls, blocked, ended }: Calling): AudioFindings {
  if (blocked) {
    const { title, advice } = MICROPHONE_PROBLEMS[blocked.problem];
    const refused = blocked.problem === 'denied' || blocked.problem === 'insecure';
    return { [refused ? 'permission' : 'microphone']: bad(`${title}. ${advice}`) };
  }
  if (ended?.kind === 'echo' && ended.outcome?.how === 'no_audio') return { network: NO_AUDIO };
  const health = calls.find(({ live }) => live.kind === 'echo')?.health;
  if (!health) return {};
  const permission = good('The app may use the microphone.');
  if (health.audio !== 'flowing') return { permission };
  return {
    permission,
    network: health.poorNetwork
      ? bad('Packets are being lost. Try a cable, or move nearer the router.')
      : good('Audio reaches the server and comes back.'),
    ...(health.heardMicrophone && { microphone: good('It picks up sound.') }),
    ...(health.silentMicrophone && {
      microphone: bad('It picks up nothing. Check its own switch, or choose another.'),
    }),
  };
}

let stopWatching: (() => void) | undefined;

export async function testAudio(): Promise<void> {
  stopWatching?.();
  useAudioFindings.setState({}, true);
  const stop = useCalling.subscribe((calling) => useAudioFindings.setState(findingsOf(calling)));
  stopWatching = stop;
  await startAudioTest();
  if (!useCalling.getState().calls.some(({ live }) => live.kind === 'echo')) stop();
}
