import {findAdjacentRecords, findRecords} from '../changes/queries.js';
import {addDays} from '../days.js';
import {createFieldError, createStateError} from '../errors.js';
import {normalizePlate, toPlateKey} from '../input/identifiers.js';
import {MIN_DAY} from '../limits.js';
import {
  dayField,
  flagField,
  makeOptional,
  nameField,
  odometerField,
} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';
import {compareFuelEntries} from './fuel.js';

function* assertStartOdometerFits(vehicle) {
  const beforeAllEntries = {
    id: vehicle.id,
    vehicleId: vehicle.id,
    date: addDays(MIN_DAY, -1),
  };
  const earliestEntries = yield findAdjacentRecords(
    'fuel',
    'vehicleId',
    beforeAllEntries,
  );
  const [firstEntry] = [...earliestEntries].sort(compareFuelEntries);
  if (firstEntry && vehicle.startOdometer > firstEntry.odometer) {
    const {odometer, date} = firstEntry;
    throw createFieldError('startOdometer', 'odometerAboveNext', {
      odometer,
      date,
    });
  }
}

export const vehicles = defineRecordType({
  type: 'vehicles',
  isArchivable: true,
  fields: {
    plate: nameField.custom(normalizePlate).required(),
    type: nameField.required(),
    startOdometer: odometerField.required(),
    inspectionDue: makeOptional(dayField),
    insuranceDue: makeOptional(dayField),
    archived: flagField,
  },

  *prepareSave(vehicle, previous) {
    const plateKey = toPlateKey(vehicle.plate);
    if (plateKey === '') {
      throw createFieldError('plate', 'invalidFormat');
    }
    const matches = yield findRecords('vehicles', 'plateKey', plateKey);
    const duplicate = matches.find(match => match.id !== vehicle.id);
    if (duplicate) {
      throw createStateError('plate', 'plateInUse', {
        plate: duplicate.plate,
        vehicleId: duplicate.id,
      });
    }
    if (previous && vehicle.startOdometer > previous.startOdometer) {
      yield* assertStartOdometerFits(vehicle);
    }
    return {record: {...vehicle, plateKey}};
  },
});
