// In-memory books with a vehicle, a driver and a customer, for tests of the rules and figures.
import {randomUUID} from 'node:crypto';
import {createChangeRecorder} from '../../dev/demo/changeRecorder.js';
import {
  CUSTOMER_FIELDS,
  DRIVER_FIELDS,
  getDefaultFields,
  VEHICLE_FIELDS,
} from './sampleRecords.js';
import {BUSINESS_FIELDS} from './testClient.js';

/** Returns a change recorder whose `createRecord` fills in valid default fields. */
export function createSampleBooks(today = '2027-05-20') {
  const recorder = createChangeRecorder({
    businessFields: BUSINESS_FIELDS,
    firstDay: today,
    createId: randomUUID,
  });
  const vehicle = recorder.createRecord('vehicles', VEHICLE_FIELDS);
  const driver = recorder.createRecord('drivers', DRIVER_FIELDS);
  const customer = recorder.createRecord('customers', CUSTOMER_FIELDS);
  const defaults = getDefaultFields({vehicle, driver, customer, date: today});
  return {
    ...recorder,
    today,
    vehicle,
    driver,
    customer,
    createRecord: (type, fields) =>
      recorder.createRecord(type, {...defaults[type], ...fields}),
  };
}

/** Returns the error that `action` throws. */
export function captureError(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
  throw new Error('Expected the action to throw.');
}
