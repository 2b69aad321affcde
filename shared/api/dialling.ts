// Endpoints for the dialling policy.
import { z } from 'zod';
import type { DiallingPolicy } from '../model';
import type { EndpointTable } from './endpoint';
import { record } from './records';

const policyRecord = record<DiallingPolicy>('DiallingPolicy');
const cap = z.int('Enter a whole number of 1 or more.').min(1);

/** `limits` is the most that the operator allows. */
const standing = z.object({ policy: policyRecord, limits: policyRecord, minutesToday: z.number() });

export const diallingEndpoints = {
  'GET /dialling-policy': { summary: 'Get the dialling policy and its limits', access: 'admin', reply: standing },
  'PATCH /dialling-policy': {
    summary: 'Change the allowed countries or the caps',
    access: 'admin',
    body: z
      .object({
        countries: z.array(z.string().max(2).toUpperCase()).max(300),
        concurrentCalls: cap,
        callMinutes: cap,
        dailyMinutes: cap,
      })
      .partial(),
    reply: standing,
  },
} as const satisfies EndpointTable;
