// A member belongs to one call at a time, across all servers.
import type { Cluster } from '../cluster/contract';

const keyOf = (memberId: string) => `member:${memberId}`;

export class Reservations {
  constructor(private readonly cluster: Cluster) {}

  take(memberId: string, callId: string): Promise<boolean> {
    return this.cluster.ledger.take(keyOf(memberId), callId, 1);
  }

  /** Takes every member who is free, or only the first. */
  async claim(
    memberIds: string[],
    callId: string,
    firstOnly: boolean,
  ): Promise<{ granted: string[]; refused: string[] }> {
    const results = firstOnly ? [] : await Promise.all(memberIds.map((memberId) => this.take(memberId, callId)));
    for (const memberId of firstOnly ? memberIds : []) {
      results.push(await this.take(memberId, callId));
      if (results.at(-1)) break;
    }
    return {
      granted: memberIds.filter((_, index) => results[index] === true),
      refused: memberIds.filter((_, index) => results[index] === false),
    };
  }

  async release(memberId: string, callId: string): Promise<void> {
    await this.cluster.ledger.release(keyOf(memberId), callId);
    this.cluster.publish('member.freed', memberId);
  }

  onFreed(listener: (memberId: string) => void): void {
    this.cluster.subscribe('member.freed', listener);
  }
}
