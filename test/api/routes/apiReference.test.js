import {readFileSync} from 'node:fs';
import {ERRORS} from '@yolkasa/books/errors';
import {
  GENERATED_MARKER,
  renderRoutes,
} from '../../../dev/apiReference/renderRoutes.js';
import {setUpTestServer} from '../../support/testServer.js';

const testServer = setUpTestServer();
const [introduction, generatedPart] = readFileSync('docs/api.md', 'utf8').split(
  GENERATED_MARKER,
);

const removeTablePadding = markdown =>
  markdown.replace(/ +/g, ' ').replace(/-{3,}/g, '---').trim();

test('docs/api.md matches the routes; `npm run docs:api` updates it', () => {
  expect(removeTablePadding(generatedPart)).toBe(
    removeTablePadding(renderRoutes(testServer.server)),
  );
});

test('docs/api.md lists every error code under its status', () => {
  const unlistedCodes = Object.keys(ERRORS).filter(
    code =>
      !new RegExp(`^\\| ${ERRORS[code].status} .*\`${code}\``, 'm').test(
        introduction,
      ),
  );

  expect(unlistedCodes).toEqual([]);
});
