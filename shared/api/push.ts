// Endpoints for push notifications.
import type { EndpointTable } from './endpoint';

export const pushEndpoints = {} as const satisfies EndpointTable;
