// How calls appear outside the app's own screens: the system's call screen on a phone; sound, title and notifications
// in a browser. For each call `reportIncoming` or `reportOutgoing` comes first, and `reportEnded` last.

export interface SystemCall {
  id: string;
  /** The contact's name, or else the number. */
  title: string;
  remote: string | null;
  /** Why it rings, or which business number was dialled. */
  detail: string;
}

export type SystemEnding = 'local' | 'remote' | 'unanswered' | 'answered_elsewhere' | 'failed';

/** What the member asks for through the system. */
export interface SystemRequests {
  /** A push has put a call on the system's screen that the app is not showing. It may be over already. */
  pushed(callId: string): void;
  /** May come before the app has heard of the call; it is then carried out on hearing of it. */
  answer(callId: string): void;
  /** Declines a ringing call, and hangs up any other. May come early too. */
  end(callId: string): void;
  mute(callId: string, on: boolean): void;
  hold(callId: string, on: boolean): void;
  sendDigits(callId: string, digits: string): void;
  /** The system gave the audio session to the app, or took it away. It is taken as given until told otherwise. */
  audioActive(active: boolean): void;
  /** Where the sound goes, or null where there is no earpiece to switch from. */
  routeChanged(route: AudioRoute | null): void;
}

export type AudioRoute = 'earpiece' | 'speaker' | 'bluetooth' | 'headset';

export interface SystemCalls {
  /** Listens until the returned function is called. */
  start(requests: SystemRequests): () => void;
  /** Repeated if the caller gets a name while it rings. */
  reportIncoming(call: SystemCall): void;
  /** Also for a call that moves here, or that this app takes up again after a restart. */
  reportOutgoing(call: SystemCall): void;
  /** A ringing call was accepted in this app. */
  reportAccepted(callId: string): void;
  reportConnected(callId: string): void;
  reportControls(callId: string, controls: { muted: boolean; held: boolean }): void;
  reportEnded(callId: string, how: SystemEnding): void;
  setSpeaker(on: boolean): void;
  /** Lets the page make sound. Call it from a press. */
  enableSound(): void;
}
