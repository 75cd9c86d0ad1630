import {addMonths, toMonth} from '../days.js';
import {listPayableSalaryMonths} from '../records/salaryAccrual.js';

/** Returns the day after `today` on which the driver's next salary posts, or null when none will. */
export function getNextSalaryDate(
  {monthlySalary, salaryFrom, archived},
  today,
) {
  if (monthlySalary === 0 || archived) {
    return null;
  }
  const nextMonth = addMonths(toMonth(today), 1);
  return `${salaryFrom > nextMonth ? salaryFrom : nextMonth}-01`;
}

/** Returns the months that saving `driver` posts a salary for at once, their total, and the next salary's day. */
export function previewSalaries(books, driver, today) {
  const months = listPayableSalaryMonths(
    driver,
    books.listBy('salaries', 'driverId', driver.id),
    today,
  );
  return {
    months,
    total: months.length * driver.monthlySalary,
    nextDate: getNextSalaryDate(driver, today),
  };
}
