import {splitLineDescription} from './splitLineDescription';

test("a trip's line is titled with its route", () => {
  const description = '09.01.2027 · 35 ABC 123 · İzmir – Bursa · 24.000 t';

  expect(splitLineDescription({description, tripId: 'trip-id'})).toEqual({
    title: 'İzmir – Bursa',
    details: ['09.01.2027', '35 ABC 123', '24.000 t'],
  });
});

test.each([
  ['a typed line', {description: 'Waiting · 09:00 – 12:00', tripId: null}],
  ['a trip without a route', {description: 'Freight', tripId: 'trip-id'}],
])('%s keeps its whole description', (name, line) => {
  expect(splitLineDescription(line)).toEqual({
    title: line.description,
    details: [],
  });
});
