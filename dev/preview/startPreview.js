// Serves the browser preview: its page, Metro's bundle, and the API under the same origin.
import {fileURLToPath} from 'node:url';
import proxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import Fastify from 'fastify';
import Metro from 'metro';
import {metroConfig} from './metroConfig.js';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

/** With `watch`, reloading the page picks up edits. PREVIEW_DEBUG=1 serves React's development build. */
export async function startPreview({
  port = 0,
  apiUrl,
  entry = 'dev/preview/index',
  watch = false,
  plugins = [],
}) {
  const bundlePath = `/${entry}.bundle`;
  const bundleUrl = `${bundlePath}?platform=web&dev=${Boolean(process.env.PREVIEW_DEBUG)}&minify=false`;
  const metro = await Metro.runMetro(metroConfig, {watch});
  const server = Fastify({forceCloseConnections: true});

  await server.register(serveStatic, {
    root: [resolvePath('public'), resolvePath('../../assets')],
  });
  if (apiUrl) {
    await server.register(proxy, {
      upstream: apiUrl,
      prefix: '/v1',
      rewritePrefix: '/v1',
    });
  }
  for (const plugin of plugins) {
    await server.register(plugin);
  }
  server.get('/dev/info', async () => ({
    hasServer: Boolean(apiUrl),
    hasSpeechServer: Boolean(apiUrl && process.env.SPEECH_URL),
  }));
  server.get('/app.js', (request, reply) => reply.redirect(bundleUrl));
  server.get(bundlePath, (request, reply) => {
    reply.hijack();
    metro.processRequest(request.raw, reply.raw, () => reply.raw.end());
  });

  const url = await server.listen({host: '127.0.0.1', port});
  const response = await fetch(url + bundleUrl);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `The preview bundle failed to build: ${JSON.parse(body).message}`,
    );
  }
  return {url, stop: () => Promise.all([server.close(), metro.end()])};
}
