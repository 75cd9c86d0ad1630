import {filterExpenses} from '@yolkasa/books/figures/expenseList';
import {createSearchMatcher} from '@yolkasa/books/text';
import {createSampleBooks} from '../support/sampleBooks.js';

const CATEGORY_LABELS = {repair: 'Bakım/onarım', tyres: 'Lastik'};

function createBooksWithExpenses() {
  const {books, vehicle, createRecord} = createSampleBooks('2027-05-20');
  const garage = createRecord('suppliers', {title: 'IŞIK Oto'});
  createRecord('expenses', {
    date: '2027-04-30',
    category: 'repair',
    amount: 100,
    note: 'Balata',
  });
  createRecord('expenses', {
    date: '2027-05-01',
    category: 'repair',
    amount: 20,
    vehicleId: vehicle.id,
  });
  createRecord('expenses', {
    date: '2027-05-02',
    category: 'tyres',
    amount: 3,
    partyType: 'supplier',
    partyId: garage.id,
  });
  return books;
}

test.each([
  ['no filter', {}, 123],
  ['a date range', {range: {from: '2027-05-01'}}, 23],
  ['a category', {category: 'repair'}, 120],
  ['a search for a category', {matcher: createSearchMatcher('bakim')}, 120],
  ['a search for a note', {matcher: createSearchMatcher('balata')}, 100],
  ['a search for a plate', {matcher: createSearchMatcher('35abc')}, 20],
  ['a search for a supplier', {matcher: createSearchMatcher('isik')}, 3],
])(
  'filterExpenses totals the expenses that match %s',
  (description, filter, expected) => {
    const {total} = filterExpenses(createBooksWithExpenses(), {
      getCategoryLabel: category => CATEGORY_LABELS[category],
      ...filter,
    });
    expect(total).toBe(expected);
  },
);
