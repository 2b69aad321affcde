// Endpoints for business numbers.
import type { EndpointTable } from './endpoint';
import { numberRecord, pageOf } from './records';

export const numberEndpoints = {
  'GET /numbers': {
    summary: 'List the numbers that the member may see',
    access: 'member',
    reply: pageOf(numberRecord),
  },
} as const satisfies EndpointTable;
