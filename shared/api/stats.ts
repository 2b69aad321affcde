// Endpoints for daily figures.
import type { EndpointTable } from './endpoint';

export const statEndpoints = {} as const satisfies EndpointTable;
