import {addMonths, toMonth} from '../days.js';
import {
  makeOptional,
  monthField,
  nameField,
  signedAmountField,
} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';
import {commonPartyFields} from './parties.js';
import {accrueSalaries} from './salaryAccrual.js';

/** Returns the first month to pay, given the driver as edited and as last saved. */
export function resolveSalaryFrom(driver, previous, today) {
  const nextMonth = addMonths(toMonth(today), 1);
  // A first salary is not backdated over the unsalaried months unless the edit also sets salaryFrom.
  const startsSalary =
    previous?.monthlySalary === 0 && driver.monthlySalary > 0;
  const isStale =
    startsSalary &&
    driver.salaryFrom === previous.salaryFrom &&
    driver.salaryFrom < nextMonth;
  return !driver.salaryFrom || isStale ? nextMonth : driver.salaryFrom;
}

export const drivers = defineRecordType({
  type: 'drivers',
  isArchivable: true,
  fields: {
    name: nameField.required(),
    monthlySalary: signedAmountField.min(0).required(),
    perTripPay: signedAmountField.min(0).required(),
    salaryFrom: makeOptional(monthField),
    ...commonPartyFields,
  },
  initialState: {closedSalaryMonths: []},

  *prepareSave(driver, previous, context) {
    const salaryFrom = resolveSalaryFrom(driver, previous, context.today);
    return yield* accrueSalaries({...driver, salaryFrom}, context);
  },

  actions: {
    accrueSalaries: {
      isInternal: true,
      apply: (driver, fields, context) => accrueSalaries(driver, context),
    },
  },
});
