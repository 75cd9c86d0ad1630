// Valid fields for the records that most tests need. Amounts are in kuruş.
export const VEHICLE_FIELDS = {
  plate: '35 ABC 123',
  type: 'Tır',
  startOdometer: 90_000,
};
export const DRIVER_FIELDS = {
  name: 'Hasan Kaya',
  monthlySalary: 0,
  perTripPay: 150_000,
};
export const CUSTOMER_FIELDS = {title: 'Akın Lojistik'};

/** Adds a vehicle, a driver and a customer, and returns them with shortcuts that create records dated `date`. */
export async function createSampleFirm(client, date) {
  const vehicle = await client.create('/vehicles', VEHICLE_FIELDS);
  const driver = await client.create('/drivers', DRIVER_FIELDS);
  const customer = await client.create('/customers', CUSTOMER_FIELDS);
  const defaults = getDefaultFields({vehicle, driver, customer, date});
  const createRecord = type => fields =>
    client.create(`/${type}`, {...defaults[type], ...fields});
  const createTrip = createRecord('trips');

  return {
    vehicle,
    driver,
    customer,
    defaults,
    createTrip,
    createCompletedTrip: async fields =>
      client.create(`/trips/${(await createTrip(fields)).id}/complete`),
    createDebit: createRecord('debits'),
    createCollection: createRecord('collections'),
    createFuelEntry: createRecord('fuel'),
    createCashEntry: createRecord('cash-entries'),
  };
}

export const getDefaultFields = ({vehicle, driver, customer, date}) => ({
  trips: {
    date,
    origin: 'İzmir',
    destination: 'Bursa',
    vehicleId: vehicle.id,
    driverId: driver.id,
    customerId: customer.id,
    freightPrice: 1_000_000,
  },
  debits: {date, customerId: customer.id, amount: 1_160_000, reason: 'charge'},
  collections: {
    date,
    partyType: 'customer',
    partyId: customer.id,
    amount: 500_000,
    method: 'cash',
  },
  fuel: {
    date,
    vehicleId: vehicle.id,
    litres: 120,
    amount: 740_000,
    odometer: 100_000,
    paidCash: false,
  },
  'cash-entries': {date, direction: 'in', amount: 1_000_000, reason: 'opening'},
});
