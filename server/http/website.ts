// Serves the built website under /app/. Any address that isn't a file is a screen, and gets the one page.
import { basename, extname } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { ApiError } from './api-error';

const HASHED_NAME = /[.-][0-9a-f]{16,}(@\dx)?\./;

export function website(folder: string): Router {
  const files = serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      cacheControl: false,
      setHeaders(response, path) {
        const lasting = HASHED_NAME.test(basename(path));
        response.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  return Router({ strict: true })
    .get(['/', '/app'], (_request, response) => response.redirect('/app/'))
    .use('/app', files, (request, response, next) => {
      const isFile = /^\.[a-z]\w{1,10}$/.test(extname(request.path));
      if (isFile || !['GET', 'HEAD'].includes(request.method)) return next();
      request.url = '/index.html';
      files(request, response, () => next(new ApiError(503, 'not_built', 'The website is not built. Run: pnpm build')));
    });
}
