import {getDefinition, RECORD_TYPES} from '@yolkasa/books/records/index';
import {
  describeFieldValue,
  getFieldLabel,
} from '../../src/components/records/describeFieldValue.js';
import {createFormatter} from '../../src/translations/formatter.js';
import {createTranslator} from '../../src/translations/index.js';
import {createRandomBooks} from '../support/randomBooks.js';

const TODAY = '2027-05-20';
const RAW_VALUE_PATTERN =
  /[0-9a-f]{8}-[0-9a-f]{4}|\d{4}-\d\d|^[a-z]+([A-Z.]\w+)*$|undefined|NaN|\[object/;

const {books} = createRandomBooks({seed: 1, today: TODAY, changeCount: 400});

function createContext(language) {
  const {t} = createTranslator(language);
  return {books, t, format: createFormatter({t, language, today: TODAY})};
}

test.each(['en', 'tr'])(
  'no field shows an id, a code or an ISO date in %s',
  language => {
    const context = createContext(language);
    const texts = ['business', ...Object.keys(RECORD_TYPES)].flatMap(type =>
      (type === 'business' ? [books.get(type)] : books.list(type)).flatMap(
        record =>
          [...Object.keys(getDefinition(type).fields), 'status'].flatMap(
            name => [
              getFieldLabel(name, context.t),
              describeFieldValue(type, name, record[name], {
                ...context,
                record,
              }),
            ],
          ),
      ),
    );

    expect(texts.length).toBeGreaterThan(1000);
    expect(texts.filter(text => RAW_VALUE_PATTERN.test(text))).toEqual([]);
  },
);

test('cost lines are described one per line', () => {
  const costs = [
    {kind: 'toll', amount: 45_000, paidBy: 'cash', date: '2027-05-19'},
    {kind: 'other', amount: 1234, note: 'Parking'},
  ];

  expect(describeFieldValue('trips', 'costs', costs, createContext('en'))).toBe(
    'Toll · ₺450.00 · Cash · 19 May\nOther cost · ₺12.34 · Parking',
  );
});

test('a reference to a deleted record says so', () => {
  expect(
    describeFieldValue('trips', 'customerId', 'absent', createContext('en')),
  ).toBe('Deleted record');
});
