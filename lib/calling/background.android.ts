// Android stops an app's timers in the background, and rings for a closed app without starting its code.
import { requireNativeModule } from 'expo';
import { getActiveCallSession, reportCallEnded } from 'expo-callkit-telecom';
import { registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import type { NativeRingOver } from '@/shared/push';

const CALL_TASK = 'call';
const PUSH_TASK = 'push';

/** Ours, in modules/call-task. */
const callTask = requireNativeModule<{ start(name: string): Promise<number> }>('CallTask');
let running: { finished: Promise<void>; finish(): void } | null = null;

/** Takes the call screen down when the server says that the ring is over. */
async function hearPush({ data }: { data: { data?: { dataString?: string | null } } }): Promise<void> {
  const news: Partial<NativeRingOver> = JSON.parse(data.data?.dataString ?? '{}');
  // An app that is following the call knows better: this push may be late, and the call ringing again.
  if (news.type !== 'ring_over' || running) return;
  const session = await getActiveCallSession();
  if (session?.status === 'ringing' && session.incomingCallEvent?.serverCallId === news.callId) {
    await reportCallEnded(session.id, 'remoteEnded');
  }
}

export function prepareForBackground(): void {
  AppRegistry.registerHeadlessTask(CALL_TASK, () => async () => running?.finished);
  defineTask(PUSH_TASK, hearPush);
  registerTaskAsync(PUSH_TASK).catch((error) => console.warn('A closed app will ring until it times out.', error));
}

export function keepRunning(on: boolean): void {
  if (!on) {
    running?.finish();
    running = null;
  } else if (!running) {
    let finish = () => {};
    const finished = new Promise<void>((resolve) => (finish = resolve));
    running = { finished, finish };
    callTask.start(CALL_TASK).catch((error) => console.warn('The call may stall in the background.', error));
  }
}
