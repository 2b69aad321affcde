// Endpoints for text messages.
import type { EndpointTable } from './endpoint';

export const messageEndpoints = {} as const satisfies EndpointTable;
