import {getTimeOfDay, listEditedFields, listRecordedFields} from './history.js';

const supplier = {
  title: 'Usta Oto',
  phone: null,
  openingBalance: 0,
  archived: false,
  createdRevision: 2,
};

test('the time of day is that of Istanbul', () => {
  expect(getTimeOfDay('2027-05-20T21:05:00.000Z')).toBe('00:05');
});

test('an edit lists only the editable fields that differ', () => {
  const after = {...supplier, phone: '0500', createdRevision: 3};

  expect(
    listEditedFields({type: 'suppliers', before: supplier, after}),
  ).toEqual(['phone']);
});

test('a deletion lists the fields that had a value', () => {
  expect(
    listRecordedFields({type: 'suppliers', before: supplier, after: null}),
  ).toEqual(['title']);
});
