// How servers work together. One server does it all in-process; several share Redis.

export interface Cluster {
  /** New on each start. */
  readonly serverId: string;
  /** Delivers JSON to every server's subscribers: to this server's at once, and to the others' in order. */
  publish(topic: string, message: unknown): void;
  subscribe<Message>(topic: string, handler: (message: Message, fromServerId: string) => void): void;
  /** Runs a server's handler for the topic. Rejects if that server is gone. An `ApiError` crosses intact. */
  ask<Answer>(serverId: string, topic: string, message: unknown): Promise<Answer>;
  answer<Message>(topic: string, handler: (message: Message) => unknown): void;
  /** A server came, or was heard again after an outage: publish whatever state it should hold a copy of. */
  onServerJoined(handler: (serverId: string) => void): void;
  /** A server stopped or went silent: forget the state that it published. */
  onServerGone(handler: (serverId: string) => void): void;
  /** Whether it is certain that this server no longer runs. False while that can't be known. */
  isGone(serverId: string): Promise<boolean>;
  readonly ledger: Ledger;
  close(): Promise<void>;
}

/** Atomic across servers. It never rejects: during an outage each server decides on what it knows. */
export interface Ledger {
  /** Takes one of `limit` places under the key, or keeps the one that the holder has. A dead server's places lapse. */
  take(key: string, holder: string, limit: number): Promise<boolean>;
  release(key: string, holder: string): Promise<void>;
  /** Adds to a counter that lapses `ttlMs` after its first use, and gives the new total. */
  add(key: string, amount: number, ttlMs: number): Promise<number>;
}
