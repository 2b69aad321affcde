// The connectors that the operator lists in CONNECTORS_FILE, and the filling of their body templates.
import { z } from 'zod';
import { INTEGRATION_EVENTS } from '@/shared/model';
import { readJsonSetting } from '../setting-files';

const url = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

const entry = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]{1,50}$/, 'must be lower-case letters, digits and hyphens'),
  name: z.string().min(1),
  authorizationUrl: url,
  tokenUrl: url,
  revocationUrl: url.optional(),
  issuer: url.optional(),
  clientId: z.string().min(1),
  clientSecret: z.string().min(1).optional(),
  clientAuthentication: z.enum(['post', 'basic']).optional(),
  scope: z.string().optional(),
  events: z.array(z.enum(INTEGRATION_EVENTS)).min(1).optional(),
  eventUrl: url,
  contentType: z.string().optional(),
  body: z.json(),
});

export type ConnectorEntry = z.output<typeof entry>;

const file = z.array(entry).refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'repeats an id');

export const readConnectors = (path: string | undefined): ConnectorEntry[] =>
  path ? readJsonSetting('CONNECTORS_FILE', path, file) : [];

const PLACEHOLDER = /\{\{\s*([\w.]+)\s*\}\}/g;

const valueAt = (source: unknown, path: string): unknown =>
  path
    .split('.')
    .reduce((value, name) => (Object.hasOwn(Object(value), name) ? Reflect.get(Object(value), name) : null), source);

/** Fills values, never JSON text, so nothing that a person wrote can change the body's shape. */
export function fillTemplate(template: unknown, source: object): unknown {
  if (Array.isArray(template)) return template.map((item) => fillTemplate(item, source));
  if (template && typeof template === 'object') {
    return Object.fromEntries(Object.entries(template).map(([name, value]) => [name, fillTemplate(value, source)]));
  }
  if (typeof template !== 'string') return template;
  // A placeholder that stands alone keeps its value's type.
  const [first] = template.matchAll(PLACEHOLDER);
  if (first?.[0] === template && first[1]) return valueAt(source, first[1]);
  return template.replace(PLACEHOLDER, (_, path: string) => String(valueAt(source, path) ?? ''));
}
