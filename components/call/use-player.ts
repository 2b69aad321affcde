// The state of one audio player. Nothing is fetched until it is first used, and a live call pauses it.
import { useEffect, useRef, useState } from 'react';
import { usePane } from '@/hooks/use-layout';
import { openPlayer, type Playback, type Player } from '@/lib/audio/player';
import { useCalling } from '@/lib/calling/store';

const RATES = [1, 1.5, 2];

export function usePlayer(getUri: () => Promise<string>) {
  const [playback, setPlayback] = useState<Playback>({ playing: false, positionMs: 0, durationMs: null });
  const [rate, setRate] = useState(1);
  const [failed, setFailed] = useState(false);
  const opened = useRef<Promise<Player> | null>(null);
  const onCall = useCalling(({ calls }) => calls.some((call) => call.role !== 'elsewhere'));
  const interrupted = !usePane().active || onCall;

  // A link lasts only some minutes, so after any failure the next press starts from a new one.
  function fail() {
    void opened.current?.then((player) => player.close()).catch(console.warn);
    opened.current = null;
    setPlayback((last) => ({ ...last, playing: false }));
    setFailed(true);
  }

  function run(step: (player: Player) => Promise<unknown>) {
    setFailed(false);
    opened.current ??= getUri().then(async (uri) => {
      const player = await openPlayer(uri, setPlayback, fail);
      await Promise.all([player.seek(playback.positionMs), player.setRate(rate)]);
      return player;
    });
    opened.current.then(step).catch(fail);
  }

  useEffect(() => {
    if (interrupted) void opened.current?.then((player) => player.pause()).catch(console.warn);
  }, [interrupted]);
  useEffect(() => () => void opened.current?.then((player) => player.close()).catch(console.warn), []);

  return {
    ...playback,
    rate,
    failed,
    toggle: () => run((player) => (playback.playing ? player.pause() : player.play())),
    seek(positionMs: number) {
      setPlayback((last) => ({ ...last, positionMs }));
      if (opened.current) run((player) => player.seek(positionMs));
    },
    changeRate() {
      const next = RATES[(RATES.indexOf(rate) + 1) % RATES.length] ?? 1;
      setRate(next);
      if (opened.current) run((player) => player.setRate(next));
    },
  };
}
