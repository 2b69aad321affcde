// The phone app has nowhere to hand a link on to.
import type { OpenInAppProps } from './open-in-app';

export const OpenInApp = (_: OpenInAppProps) => null;
