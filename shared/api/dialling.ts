// Endpoints for the dialling policy.
import type { EndpointTable } from './endpoint';

export const diallingEndpoints = {} as const satisfies EndpointTable;
