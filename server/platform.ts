// The services that every feature is built on. `main.ts` makes them and hands them out.
import type { Logger } from 'pino';
import type { ServerEvent } from '@/shared/events';
import type { ChosenStatus, DiallingPolicy, Member, PhoneNumber, Workspace } from '@/shared/model';
import type { PushAddress } from './accounts/tables';
import type { Clock } from './clock';
import type { Cluster } from './cluster/contract';
import type { Database } from './db/database';
import type { Settings } from './settings';

export interface Platform {
  settings: Settings;
  log: Logger;
  clock: Clock;
  db: Database;
  cluster: Cluster;
  directory: Directory;
  presence: Presence;
  events: Events;
  jobs: Jobs;
  mail: Mail;
  /** A 32-byte key for one purpose, derived from the generated secret that all servers share. */
  keyFor(purpose: string): Buffer;
}

/** An active member as routing needs them. */
export type Colleague = Omit<Member, 'status' | 'chosenStatus' | 'appReachable'> & {
  chosenStatus: ChosenStatus;
  devices: { id: string; name: string; wakeable: boolean }[];
};

export interface Office {
  workspace: Workspace;
  /** Null until an Admin changes the defaults. */
  policy: DiallingPolicy | null;
  members: ReadonlyMap<string, Colleague>;
  /** Numbers that are not released. */
  numbers: ReadonlyMap<string, PhoneNumber>;
}

/** Workspaces, members and numbers held in memory, so that routing and access never wait for the database. */
export interface Directory {
  office(workspaceId: string): Office | undefined;
  activeNumber(e164: string): PhoneNumber | undefined;
  pushAddress(deviceId: string): PushAddress | null;
  /** Call after writing to a workspace, its members, their devices or its numbers. Other servers follow. */
  reload(workspaceId: string): Promise<void>;
  /** The cheap form of `reload`, for when only one account's member row or devices changed. */
  reloadAccount(accountId: string): Promise<void>;
  /** `memberId` is given when nothing but that member changed. */
  onReload(listener: (workspaceId: string, memberId?: string) => void): void;
}

export interface OpenApp {
  clientId: string;
  deviceId: string;
}

/** Who is connected and who is on a call, across all servers. Changes are sent out as `member.status`. */
export interface Presence {
  /** The newest connection comes first. */
  openApps(memberId: string): OpenApp[];
  isOnCall(memberId: string): boolean;
  setOnCall(workspaceId: string, memberId: string, callId: string, onCall: boolean): void;
  /** The member as the API shows them. */
  describe(member: Colleague): Member;
  onAppsChanged(listener: (workspaceId: string, memberId: string) => void): void;
}

export type Audience =
  | { to: 'everyone' | 'managers' | 'admins' }
  | { to: 'members'; memberIds: string[] }
  /** Managers, Admins, the number's assignees, and the members named. */
  | { to: 'number'; numberId: string | null; memberIds?: string[] };

export interface Events {
  /** Sends to the audience's open sockets on every server. */
  emit(workspaceId: string, audience: Audience, event: ServerEvent): void;
}

/** Work that survives a restart. A handler that throws is tried again. */
export interface Jobs {
  define<Data extends object>(
    name: string,
    options: { retries: number; firstDelaySec: number },
    handler: (data: Data, attempt: { last: boolean }) => Promise<void>,
  ): Promise<(data: Data) => Promise<void>>;
}

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mail {
  readonly configured: boolean;
  send(letter: Letter): Promise<void>;
}
