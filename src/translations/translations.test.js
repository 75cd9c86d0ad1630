import en from './en';
import tr from './tr';

/** Returns "path: placeholders" for every message. */
const listSignatures = (messages, path = '') =>
  typeof messages === 'string'
    ? [`${path}: ${[...new Set(messages.match(/\{\{(?!count)\w+/g))].sort()}`]
    : Object.entries(messages).flatMap(([key, value]) =>
        listSignatures(value, `${path}.${key}`),
      );

test('both languages have the same keys and placeholders', () => {
  expect(listSignatures(tr).sort()).toEqual(listSignatures(en).sort());
});
