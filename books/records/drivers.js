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

/** Returns the first month to pay unless another is chosen. A first salary is not backdated over unsalaried months. */
export function getDefaultSalaryFrom(savedDriver, today) {
  const nextMonth = addMonths(toMonth(today), 1);
  return savedDriver?.salaryFrom &&
    (savedDriver.monthlySalary > 0 || savedDriver.salaryFrom > nextMonth)
    ? savedDriver.salaryFrom
    : nextMonth;
}

function resolveSalaryFrom(driver, previous, today) {
  if (!driver.salaryFrom) {
    return getDefaultSalaryFrom(null, today);
  }
  return driver.monthlySalary > 0 && driver.salaryFrom === previous?.salaryFrom
    ? getDefaultSalaryFrom(previous, today)
    : driver.salaryFrom;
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
    // Months that began before this edit are paid on the old terms, also on a phone that was offline then.
    const catchUp = previous && (yield* accrueSalaries(previous, context));
    const {record, dependentWrites} = yield* accrueSalaries(
      {
        ...driver,
        salaryFrom: resolveSalaryFrom(driver, previous, context.today),
        closedSalaryMonths: catchUp?.record.closedSalaryMonths ?? [],
      },
      context,
    );
    return {
      record,
      dependentWrites: [
        ...(catchUp?.dependentWrites ?? []),
        ...dependentWrites,
      ],
    };
  },

  actions: {
    accrueSalaries: {
      isInternal: true,
      apply: (driver, fields, context) => accrueSalaries(driver, context),
    },
  },
});
