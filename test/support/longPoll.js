import {setTimeout as sleep} from 'node:timers/promises';

const WAIT_SECONDS = 25;
const START_DELAY_MS = 150;

/** Opens a long poll with nothing to read. `readResponse` throws unless something ended it before its timeout. */
export async function startLongPoll(client) {
  const {cursor} = await client.read('/changes');
  const startTime = Date.now();
  const pendingResponse = client.get(
    `/changes?after=${cursor}&wait=${WAIT_SECONDS}`,
  );
  await sleep(START_DELAY_MS);
  return {
    async readResponse() {
      const response = await pendingResponse;
      if (Date.now() - startTime >= WAIT_SECONDS * 1000) {
        throw new Error(`The long poll waited all ${WAIT_SECONDS} seconds.`);
      }
      return response;
    },
  };
}
