// The entry point of a server child process. It reports its address to the parent, and exits with it.
import {startApi} from '../../../dev/startApi.js';

process.on('disconnect', () => process.exit());
startApi({databaseUrl: process.argv[2], trustProxy: true}).then(({url}) =>
  process.send(url),
);
