// Runs the production entry point as a child process.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createHttpTransport} from '../../support/httpTransport.js';
import {waitUntil} from '../../support/waitUntil.js';

/** Returns {readOutput, waitForExit, stop}. The last two resolve with the exit code. */
export function spawnServer(settings) {
  const child = spawn(process.execPath, ['server/main.js'], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      SPEECH_URL: '',
      ...settings,
    },
  });
  const chunks = [];
  child.stdout.on('data', chunk => chunks.push(chunk));
  child.stderr.on('data', chunk => chunks.push(chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  return {
    readOutput: () => Buffer.concat(chunks).toString(),
    waitForExit: () => exitCode,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

/** As spawnServer, with `url` and `send` once the server listens. */
export async function startServer(settings) {
  const server = spawnServer(settings);
  const [url] = await waitUntil(() =>
    server.readOutput().match(/http:\/\/127\.0\.0\.1:\d+/),
  );
  return {...server, url, send: createHttpTransport(url)};
}
