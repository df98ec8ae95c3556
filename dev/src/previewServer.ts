import { createServer as createHttpServer } from 'node:http';
import path from 'node:path';

import express from 'express';
import {
  createLogger,
  createServer as createViteServer,
  type InlineConfig,
  type Logger,
} from 'vite';

import { type LinkProfile, startLink, UNLIMITED_LINK } from './link';
import { listenOnLoopback } from './listen';

const SLOW_LINK: LinkProfile = { kilobitsPerSecond: 64, roundTripMs: 1000 };

/** Libraries ship their browser builds as `.web.*` files. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** A proxy error is how the preview goes offline, so it is not worth a log line. */
function createQuietLogger(): Logger {
  const logger = createLogger('warn');
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('http proxy error')) logger.error(message, options);
    },
  };
}

const VITE_CONFIG: InlineConfig = {
  configFile: false,
  root: path.join(import.meta.dirname, '../preview'),
  appType: 'mpa',
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
};

/** Serves the preview, and proxies `/api` to `serverUrl` through a link that the page controls. */
export async function startPreviewServer(
  port: number,
  serverUrl: string,
): Promise<{ url: string; stop(): Promise<void> }> {
  const app = express();
  const httpServer = createHttpServer(app);
  const listener = await listenOnLoopback(httpServer, port);
  const link = await startLink(serverUrl);
  const vite = await createViteServer({
    ...VITE_CONFIG,
    customLogger: createQuietLogger(),
    server: {
      middlewareMode: true,
      hmr: { server: httpServer },
      forwardConsole: false,
      proxy: { '/api/': { target: link.url, rewrite: url => url.slice('/api'.length) } },
    },
  });

  let signalName = 'online';
  app.get('/signal', (_request, response) => {
    response.json(signalName);
  });
  app.put('/signal/:name', (request, response) => {
    signalName = request.params.name;
    link.setProfile(signalName === 'slow' ? SLOW_LINK : UNLIMITED_LINK);
    link.setConnected(signalName !== 'offline');
    response.status(204).end();
  });
  app.use(vite.middlewares);

  return {
    url: listener.url,
    async stop() {
      await Promise.all([vite.close(), link.stop(), listener.stop()]);
    },
  };
}
