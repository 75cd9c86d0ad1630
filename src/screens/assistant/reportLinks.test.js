import {getReportLink} from './reportLinks';

test.each([
  ['a day', '2027-01-06', '2027-01-06', 'day'],
  ['a week that spans two months', '2026-12-28', '2027-01-03', 'week'],
  ['a month', '2026-12-01', '2026-12-31', 'month'],
  ['a year', '2026-01-01', '2026-12-31', 'month'],
])('the net of %s opens its period in Reports', (name, from, to, group) => {
  expect(getReportLink({metric: 'net', from, to}).route).toEqual([
    'Reports',
    {group, day: from},
  ]);
});

test("a named driver's balance opens that driver's statement", () => {
  expect(
    getReportLink({metric: 'driverBalance', driverId: 'driver-id'}).route,
  ).toEqual(['Statement', {partyType: 'driver', partyId: 'driver-id'}]);
});

test('the balance of all drivers opens the driver list', () => {
  expect(getReportLink({metric: 'driverBalance'}).route).toEqual(['Drivers']);
});

test("a vehicle's figure opens that vehicle for the same period", () => {
  const range = {from: '2026-12-01', to: '2026-12-31'};

  expect(
    getReportLink({metric: 'fuel', vehicleId: 'vehicle-id', ...range}).route,
  ).toEqual(['VehicleDetail', {id: 'vehicle-id', range}]);
});
