// Automatic monthly salaries. A month is closed once, so an edited or deleted salary is never posted again.
import {v5 as createNameBasedId} from 'uuid';
import {findRecords, isIdUsed} from '../changes/queries.js';
import {addMonths, toMonth} from '../days.js';

// Name-based ids let the phone and the server create the same salary record independently.
const SALARY_ID_NAMESPACE = '6f1c0b52-7a43-4c59-9d0e-3b8a5e2f4d17';

/** Returns the months from `salaryFrom` up to today's that the driver has not had closed. */
function listOpenSalaryMonths({salaryFrom, closedSalaryMonths = []}, today) {
  const months = [];
  for (
    let month = salaryFrom;
    month <= toMonth(today);
    month = addMonths(month, 1)
  ) {
    months.push(month);
  }
  return months.filter(month => !closedSalaryMonths.includes(month));
}

export const hasSalariesToAccrue = (driver, today) =>
  driver.monthlySalary > 0 && listOpenSalaryMonths(driver, today).length > 0;

/** Returns the open months that get a salary, given the driver's existing `salaries`. */
export function listPayableSalaryMonths(driver, salaries, today) {
  const paidMonths = new Set(salaries.map(salary => toMonth(salary.date)));
  return driver.archived
    ? []
    : listOpenSalaryMonths(driver, today).filter(
        month => !paidMonths.has(month),
      );
}

export const getSalaryId = (driverId, month) =>
  createNameBasedId(`${driverId}:${month}`, SALARY_ID_NAMESPACE);

function* createSalaryWrite(driver, month, context) {
  const nameBasedId = getSalaryId(driver.id, month);
  // Clients choose ids too, and a duplicate key here would fail every request of the business.
  const id = (yield isIdUsed(nameBasedId)) ? context.createId() : nameBasedId;
  const record = {
    id,
    driverId: driver.id,
    date: `${month}-01`,
    amount: driver.monthlySalary,
    note: null,
    enteredAt: context.now,
    createdBy: null,
  };
  return {type: 'salaries', id, record};
}

export function* accrueSalaries(driver, context) {
  if (!hasSalariesToAccrue(driver, context.today)) {
    return {record: driver, dependentWrites: []};
  }
  const openMonths = listOpenSalaryMonths(driver, context.today);
  const salaries = yield findRecords('salaries', 'driverId', driver.id);
  const payableMonths = listPayableSalaryMonths(
    driver,
    salaries,
    context.today,
  );
  const dependentWrites = [];
  for (const month of payableMonths) {
    dependentWrites.push(yield* createSalaryWrite(driver, month, context));
  }
  return {
    record: {
      ...driver,
      closedSalaryMonths: [...driver.closedSalaryMonths, ...openMonths].sort(),
    },
    dependentWrites,
  };
}
