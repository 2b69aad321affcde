// Writes docs/openapi.json from the table of endpoints. Records are described from their TypeScript types.
import { writeFileSync } from 'node:fs';
import { createGenerator } from 'ts-json-schema-generator';
import { z } from 'zod';
import { packageFile } from '../server/paths';
import { VERSION } from '../server/version';
import { endpoints } from '../shared/api';
import type { Access, Endpoint } from '../shared/api/endpoint';

const WHO: Record<Access, string> = {
  public: 'Needs no sign-in.',
  account: 'For any signed-in account.',
  member: 'For any member.',
  manager: 'For Managers and Admins.',
  admin: 'For Admins.',
};
const named = new Set(['ApiErrorBody', 'ServerEvent', 'ClientMessage']);

function schemaOf(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, $defs = {}, ...own } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  const name = schema.meta()?.id;
  for (const record of name ? [name] : Object.keys($defs)) named.add(record);
  return name ? { $ref: `#/$defs/${name}` } : own;
}

const json = (schema: object) => ({ content: { 'application/json': { schema } } });

function operationOf(path: string, { summary, access, query, body, reply, socket }: Endpoint) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = query
    ? z.toJSONSchema(query, { io: 'input', unrepresentable: 'any' })
    : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return {
    summary,
    description: `${WHO[access]}${socket ? ' May also be sent over the WebSocket.' : ''}`,
    security: access === 'public' ? [] : undefined,
    parameters: [...inPath, ...inQuery],
    requestBody: body && json(schemaOf(body, 'input')),
    responses: {
      '2XX': { description: 'Done', ...(reply && json(schemaOf(reply, 'output'))) },
      default: { $ref: '#/components/responses/Refused' },
    },
  };
}

const paths: Record<string, Record<string, object>> = {};
for (const [route, endpoint] of Object.entries<Endpoint>(endpoints)) {
  const [method = '', path = ''] = route.split(' ');
  (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operationOf(path, endpoint);
}

const types = createGenerator({
  path: packageFile('shared/**/*.ts'),
  tsconfig: packageFile('server/tsconfig.json'),
  skipTypeCheck: true,
  additionalProperties: true,
});
const document = {
  openapi: '3.1.0',
  info: { title: 'Cloud Phone System', version: VERSION },
  security: [{ bearer: [] }],
  paths,
  components: {
    securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    responses: { Refused: { description: 'Refused', ...json({ $ref: '#/$defs/ApiErrorBody' }) } },
    schemas: Object.assign({}, ...[...named].sort().map((name) => types.createSchema(name).definitions)),
  },
};
const text = JSON.stringify(document, null, 1).replace(/#\/(\$defs|definitions)\//g, '#/components/schemas/');
writeFileSync(process.argv[2] ?? packageFile('docs/openapi.json'), `${text}\n`);
