// Where numbers come from: the operator's stock file, or the sandbox carrier.
import type { AvailableNumber, NumberType } from '@/shared/model';

export interface NumberSupply {
  /** Every number of this kind that the carrier routes to us, whether or not a workspace holds it. */
  list(country: string, type: NumberType): AvailableNumber[];
  find(e164: string): AvailableNumber | undefined;
  /** Gives the provider's id once it confirms. Rejects with a message for the buyer when it refuses. */
  provision(e164: string): Promise<string>;
  release(e164: string): Promise<void>;
}
