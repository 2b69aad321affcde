// What the parts of this feature share.
import type { Platform } from '../platform';
import type { Limiter } from './limits';
import type { LinkStore } from './links';

export interface AccountServices extends Platform {
  links: LinkStore;
  limits: Limiter;
  hashPassword(password: string): Promise<string>;
  /** Call after an account signs in or out anywhere. Ended sign-ins lose their sockets before it resolves. */
  devicesChanged(accountId: string): Promise<void>;
}
