// Endpoints for webhooks and connectors.
import type { EndpointTable } from './endpoint';

export const integrationEndpoints = {} as const satisfies EndpointTable;
