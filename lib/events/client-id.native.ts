// An installed app is one client for as long as it is signed in, so a restart finds its calls again.
import { useSession } from '../session/store';

export const clientId = (): string => useSession.getState().session?.deviceId ?? '';
