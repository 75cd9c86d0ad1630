import {compareTurkish, createSearchMatcher} from './text.js';

test.each([
  ['isik', 'IŞIK'],
  ['izmir', 'İzmir'],
  ['IZMIR', 'İzmir'],
  ['34abc', '34 ABC 123'],
  ['gida ozturk', 'Öztürk Gıda'],
  ['ışık', 'Is\u0327ık'],
])('the search %j finds %j', (query, text) => {
  expect(createSearchMatcher(query)([null, text])).toBe(true);
});

test('a search needs every word to match', () => {
  expect(createSearchMatcher('ege mermer')(['Ege Çimento'])).toBe(false);
});

test('names sort in Turkish alphabetical order', () => {
  const expected = [
    'Can',
    'Çelik',
    'Demir',
    'Işık',
    'İbrahim',
    'ova',
    'Öztürk',
    'Su',
    'Şahin',
    'Uğur',
    'Ünal',
    'Zeytin',
  ];
  expect([...expected].reverse().sort(compareTurkish)).toEqual(expected);
});
