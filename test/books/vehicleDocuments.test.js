import {listExpiringDocuments} from '@yolkasa/books/figures/vehicleDocuments';
import {createSampleBooks} from '../support/sampleBooks.js';

function listExpiringFields(vehicleFields) {
  const {books, today, vehicle, updateRecord} = createSampleBooks('2027-05-20');
  updateRecord('vehicles', vehicle.id, vehicleFields);
  return listExpiringDocuments(books, today).map(({field}) => field);
}

test('lists an expired document before one that expires in 30 days', () => {
  expect(
    listExpiringFields({
      inspectionDue: '2027-06-19',
      insuranceDue: '2027-05-19',
    }),
  ).toEqual(['insuranceDue', 'inspectionDue']);
});

test('omits a document that expires in 31 days or has no date', () => {
  expect(listExpiringFields({inspectionDue: '2027-06-20'})).toEqual([]);
});

test('omits an archived vehicle', () => {
  expect(
    listExpiringFields({inspectionDue: '2027-05-19', archived: true}),
  ).toEqual([]);
});
