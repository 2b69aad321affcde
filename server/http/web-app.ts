// Everything served over HTTP, behind the security headers. No CORS header is ever sent: the website shares the origin.
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Platform } from '../platform';
import { SettingError } from '../settings';
import { ApiError, notFound } from './api-error';
import { answerToError } from './dispatch';

function securityHeaders(publicUrl: string): RequestHandler {
  const { origin, protocol } = new URL(publicUrl);
  return helmet({
    // Not helmet's defaults, whose upgrade-insecure-requests would break a server on plain HTTP.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Safari before 15.4 doesn't count WebSockets as 'self'.
        connectSrc: ["'self'", 'blob:', origin.replace(/^http/, 'ws')].filter((source) => !source.includes('[')),
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // It would cut the page off from a connector's authorisation window.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: protocol === 'https:' && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}

export function webApp({ settings, log }: Pick<Platform, 'settings' | 'log'>, parts: RequestHandler[]): Express {
  const app = express().set('etag', false);
  try {
    app.set('trust proxy', settings.TRUSTED_PROXIES);
  } catch (error) {
    throw new SettingError(`TRUSTED_PROXIES: ${(error as Error).message}`);
  }
  const onError: ErrorRequestHandler = (error, request, response, _next) => {
    const unreadable = !(error instanceof ApiError) && error.status >= 400 && error.status < 500;
    const cause = unreadable ? new ApiError(error.status, 'bad_request', 'The request could not be read.') : error;
    const { status, body } = answerToError(cause, log, request.method);
    if (response.headersSent) return void response.destroy();
    response.removeHeader('Content-Encoding');
    response.status(status).type('json').json(body);
  };
  const nothingThere: RequestHandler = (_request, _response, next) => next(notFound('address'));
  return app.use(securityHeaders(settings.PUBLIC_URL), ...parts, nothingThere).use(onError);
}
