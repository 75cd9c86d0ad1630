import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createHttpTransport} from '../../support/httpTransport.js';
import {NOW} from './phone.js';

/** Runs the real server as a child process on a free loopback port. Returns {send, kill}. */
export async function startServerProcess(databaseUrl) {
  const child = fork(require.resolve('./serverMain.js'), [
    databaseUrl,
    String(NOW),
  ]);
  const exit = once(child, 'exit');
  const [url] = await once(child, 'message');
  return {
    // Another process may take the port of a killed server.
    send: request =>
      child.killed
        ? Promise.reject(new Error('The server was killed.'))
        : createHttpTransport(url)(request),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
