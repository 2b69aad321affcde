// What may be going wrong on a call, each with the way out.
import { useEffect, useState } from 'react';
import { Banner } from '@/components/banner';
import { useMe } from '@/hooks/use-workspace';
import { useAudioDevices } from '@/lib/audio/device-store';
import { openMicrophone, useMicrophone } from '@/lib/audio/microphone';
import { moveToPhone } from '@/lib/calling/call-actions';
import { type AppCall, isSettled } from '@/lib/calling/store';
import { systemCalls } from '@/lib/calling/system-calls';
import { MICROPHONE_PROBLEMS, NOTICES } from '@/lib/calling/wording';
import { serverNow } from '@/lib/events/socket';
import type { LiveCall } from '@/shared/live-call';

const NOTICE_MS = 10_000;

export function SoundPrompt() {
  if (!useAudioDevices(({ soundBlocked }) => soundBlocked)) return null;
  return (
    <Banner
      rounded
      icon="volume-off"
      message="Your browser is keeping this page silent."
      action={{ label: 'Enable sound', onPress: systemCalls.enableSound }}
    />
  );
}

function Notice({ type, at }: NonNullable<LiveCall['notice']>) {
  const [shown, setShown] = useState(true);
  useEffect(() => {
    if (type === 'cap_warning') return;
    const timer = setTimeout(() => setShown(false), Date.parse(at) + NOTICE_MS - serverNow());
    return () => clearTimeout(timer);
  }, [type, at]);
  return shown && <Banner rounded message={NOTICES[type]} />;
}

export function CallWarnings({ call: { live, role, health } }: { call: AppCall }) {
  const problem = useMicrophone((microphone) => microphone.problem);
  const movable = useMe().forwardPhone !== null && isSettled(live) && !live.movingTo;
  const here = role === 'here';
  return (
    <>
      {live.notice && <Notice key={live.notice.at} {...live.notice} />}
      {here && <SoundPrompt />}
      {here && problem && (
        <Banner
          rounded
          tone="danger"
          icon="mic-off"
          message={`${MICROPHONE_PROBLEMS[problem].title}, so you can’t be heard.`}
          action={{ label: 'Try again', onPress: () => void openMicrophone() }}
        />
      )}
      {here && !problem && health?.silentMicrophone && (
        <Banner rounded icon="mic-off" message="Your microphone is silent. Check its own switch, or choose another." />
      )}
      {here && (live.poorNetwork || health?.poorNetwork) && (
        <Banner
          rounded
          icon="signal-cellular-alt"
          message="Poor network. The sound may break up."
          action={movable ? { label: 'Use my phone', onPress: () => moveToPhone(live.id) } : undefined}
        />
      )}
    </>
  );
}
