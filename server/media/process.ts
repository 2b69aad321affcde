// A media process: carries the audio of its rooms and nothing else, so that no query or request delays a packet.
import { loadLibopus } from 'libopus-wasm';
import { openWebrtcPorts } from './app-leg/webrtc-ports';
import {
  REPORT_MS,
  type Answer,
  type FromProcess,
  type ProcessOptions,
  type RoomRequest,
  type ToProcess,
} from './messages';
import { SoundLibrary } from './room/playback';
import { AudioRoom, type Surroundings } from './room/room';
import { bindUdp } from './udp';

/** One clock paces the sounds of every room. Bridged audio never waits for it. */
const TICK_MS = 10;
const LAST_WRITES_MS = 2000;

const rooms = new Map<number, AudioRoom>();
let clock: NodeJS.Timeout | undefined;

const reasonOf = (error: unknown) => (error instanceof Error ? error.message : String(error));
// A send fails only when the server is gone, and `disconnect` deals with that.
const tell = (message: FromProcess) => process.send?.(message, () => undefined);
const warn = (message: string) => void tell({ type: 'warning', message });

function tick(): void {
  const now = performance.now();
  for (const room of rooms.values()) room.tick(now);
  if (rooms.size > 0) return;
  clearInterval(clock);
  clock = undefined;
}

function report(): void {
  const legs = [...rooms].flatMap(([roomId, room]) => room.checkpoints().map((leg) => ({ roomId, ...leg })));
  tell({ type: 'report', legs });
}

function roomFor(roomId: number, around: Surroundings): AudioRoom {
  const room = rooms.get(roomId) ?? new AudioRoom(around, (event) => tell({ type: 'event', roomId, event }));
  rooms.set(roomId, room);
  clock ??= setInterval(tick, TICK_MS);
  return room;
}

async function answer(roomId: number, room: AudioRoom, request: RoomRequest): Promise<Answer> {
  switch (request.type) {
    case 'open_rtp_leg':
      return room.openSipLeg(request.legId, request.port, request.checkpoint);
    case 'answer_offer':
      return room.answerOffer(request.legId, request.sessionId, request.offer);
    case 'close_room':
      rooms.delete(roomId);
      return room.close().then(() => null);
  }
}

async function handle(message: ToProcess, around: Surroundings): Promise<void> {
  const room = roomFor(message.roomId, around);
  try {
    if ('command' in message) return room.obey(message.command);
    const answering = answer(message.roomId, room, message.request);
    tell({ type: 'answer', requestId: message.requestId, answer: await answering });
  } catch (error) {
    if ('command' in message) warn(`Could not ${message.command.type}: ${reasonOf(error)}`);
    else tell({ type: 'failure', requestId: message.requestId, reason: reasonOf(error) });
  }
}

async function start(options: ProcessOptions): Promise<void> {
  const { bindAddress } = options;
  (await bindUdp(bindAddress, 0))?.close();
  const [webrtc] = await Promise.all([openWebrtcPorts(options, warn), loadLibopus()]);
  const around = { bindAddress, webrtc, sounds: new SoundLibrary(warn), warn };
  // Binding a port takes a turn of the event loop, and what follows it for that leg must wait.
  let inTurn = Promise.resolve();
  process.on('message', (message: ToProcess) => {
    inTurn = inTurn.then(() => {
      const handled = handle(message, around);
      return 'request' in message && message.request.type === 'open_rtp_leg' ? handled : undefined;
    });
  });
  setInterval(report, REPORT_MS);
  tell({ type: 'ready' });
}

// A terminal or a service manager signals the whole group, but calls go on until the server has drained them.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => undefined);

process.on('disconnect', () => {
  // An ordinary exit would wait on the WebRTC library's threads.
  const exit = () => process.kill(process.pid, 'SIGKILL');
  setTimeout(exit, LAST_WRITES_MS);
  void Promise.all([...rooms.values()].map((room) => room.close())).then(exit);
});

try {
  await start(JSON.parse(process.argv[2] ?? '') as ProcessOptions);
} catch (error) {
  tell({ type: 'cannot_start', reason: reasonOf(error) });
}
if (!process.connected) process.emit('disconnect');
