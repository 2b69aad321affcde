// Serves the endpoints of shared/api over HTTP.
import express, { type Request, type Response, Router } from 'express';
import { endpoints, type Route } from '@/shared/api';
import type { Endpoint } from '@/shared/api/endpoint';
import { ApiError } from './api-error';
import type { Dispatch } from './dispatch';
import { MAX_BODY_BYTES } from './input';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

const parseJson = express.json({ limit: MAX_BODY_BYTES });

async function readBody(request: Request, response: Response): Promise<unknown> {
  if (request.is('json') === false && request.get('content-length') !== '0') {
    throw new ApiError(415, 'not_json', 'Send the body as JSON, with Content-Type: application/json.');
  }
  const failure = await new Promise((done) => parseJson(request, response, done));
  if (!failure) return request.body;
  // The parser's own error quotes the body, which may hold a password.
  throw (failure as { status?: number }).status === 413
    ? new ApiError(413, 'too_large', `The body is larger than ${MAX_BODY_BYTES / 1024} KB.`)
    : new ApiError(400, 'invalid_json', 'The body is not a JSON object in UTF-8.');
}

export function apiRouter(dispatch: Dispatch): Router {
  const router = Router();
  const parameters = (route: Route) => route.split(':').length;
  // `/calls/live` must come before `/calls/:id`.
  for (const route of (Object.keys(endpoints) as Route[]).sort((a, b) => parameters(a) - parameters(b))) {
    const [method = '', path = ''] = route.split(' ');
    const endpoint: Endpoint = endpoints[route];
    router[method.toLowerCase() as Method](path, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      const token = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
      const readInput = async () => ({
        params: request.params,
        query: request.query,
        body: endpoint.body && (await readBody(request, response)),
      });
      const { status, body } = await dispatch(route, token, readInput, { request, response });
      if (response.headersSent) return void (status >= 400 && response.destroy());
      if (status === 401) response.set('WWW-Authenticate', 'Bearer');
      response.status(status).type('json').json(body);
    });
  }
  return router;
}
