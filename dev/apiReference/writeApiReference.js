// `npm run docs:api`: rewrites the generated part of docs/api.md from a server on a temporary database.
import {readFile, writeFile} from 'node:fs/promises';
import {format, resolveConfig} from 'prettier';
import {dropDatabase, getSiblingDatabaseUrl} from '../database.js';
import {startApi} from '../startApi.js';
import {GENERATED_MARKER, renderRoutes} from './renderRoutes.js';

const PAGE_URL = new URL('../../docs/api.md', import.meta.url);

const databaseUrl = getSiblingDatabaseUrl(`yolkasa_docs_${process.pid}`);
const api = await startApi({databaseUrl});
await api.stop();
await dropDatabase(databaseUrl);

const [introduction] = (await readFile(PAGE_URL, 'utf8')).split(
  GENERATED_MARKER,
);
const page = `${introduction}${GENERATED_MARKER}\n\n${renderRoutes(api.server)}`;
await writeFile(
  PAGE_URL,
  await format(page, {...(await resolveConfig(PAGE_URL)), parser: 'markdown'}),
);
