// The entry point of a server child process. It reports its address to the parent, and exits with it.
import {startApi} from '../../../dev/startApi.js';

const [databaseUrl, now] = process.argv.slice(2);
const clock = {now: () => Number(now)};

process.on('disconnect', () => process.exit());
startApi({databaseUrl, clock, trustProxy: true}).then(({url}) =>
  process.send(url),
);
