// Generates a firm's history day by day, through the real rules.
import {addDays, getPeriod, toMonth} from '@yolkasa/books/days';
import {createChangeRecorder} from './changeRecorder.js';
import {createCustomer} from './customerActivity.js';
import {
  BUSINESS,
  CUSTOMER_PROFILES,
  DRIVERS,
  FUEL_STATION,
  GARAGE,
  VEHICLES,
} from './demoFirm.js';
import {recordFleetDay} from './fleetActivity.js';
import {recordOfficeDay} from './officeActivity.js';
import {createRandom} from './random.js';
import {createScenarioRunner} from './scenarios.js';

function createUnit(recorder, {vehicle, driver, index, firstDay, today}) {
  const documents = {
    inspectionDue: addDays(today, 12 + ((index * 95) % 350)),
    insuranceDue: addDays(today, 70 + ((index * 60) % 290)),
  };
  return {
    vehicleId: recorder.createRecord('vehicles', {...vehicle, ...documents}).id,
    driverId: recorder.createRecord('drivers', {
      ...driver,
      salaryFrom: toMonth(firstDay),
    }).id,
    odometer: vehicle.startOdometer,
    partialFillLitres: 0,
  };
}

/** Returns a change recorder holding the books up to `today`. The defaults give the demo firm: six months and this one. */
export function generateFirm({
  today,
  firstDay = getPeriod('month', today, -6).from,
  seed = 11,
  vehicles = VEHICLES,
  drivers = DRIVERS,
  customerProfiles = CUSTOMER_PROFILES,
}) {
  const random = createRandom(seed);
  const recorder = createChangeRecorder({
    businessFields: BUSINESS,
    firstDay,
    createId: random.nextId,
  });
  const firm = {
    recorder,
    random,
    units: vehicles.map((vehicle, index) =>
      createUnit(recorder, {
        vehicle,
        driver: drivers[index],
        index,
        firstDay,
        today,
      }),
    ),
    customers: customerProfiles.map(profile =>
      createCustomer(recorder, profile),
    ),
    fuelStation: recorder.createRecord('suppliers', FUEL_STATION),
    garage: recorder.createRecord('suppliers', GARAGE),
  };
  recorder.createRecord('cash-entries', {
    date: firstDay,
    direction: 'in',
    amount: 7_500_000,
    reason: 'opening',
  });

  const recordScenarioDay = createScenarioRunner(today);
  for (let date = firstDay; date <= today; date = addDays(date, 1)) {
    if (date !== firstDay) {
      recorder.startDay(date);
    }
    if (date.endsWith('-01')) {
      firm.units.forEach(unit =>
        recorder.runAction('drivers', unit.driverId, 'accrueSalaries'),
      );
    }
    const context = {...firm, date, isLastDay: date === today};
    recordOfficeDay(context);
    firm.units.forEach(unit => recordFleetDay(context, unit));
    recordScenarioDay(context);
  }
  return recorder;
}
