// Income and expense by period, with the vehicles' profits.
import Joi from 'joi';
import {getPeriod, PERIOD_GROUPS} from '../days.js';
import {createFieldError} from '../errors.js';
import {sliceByDate} from '../store/sortedArray.js';
import {createChoiceField, dateRangeFields} from '../validation.js';
import {sumIncomeAndExpense} from './dashboard.js';
import {listVehicleProfits} from './vehicleProfit.js';

const MAX_REPORT_PERIODS = 400;

export const reportQuerySchema = Joi.object({
  group: createChoiceField(PERIOD_GROUPS).required(),
  from: dateRangeFields.from.required(),
  to: dateRangeFields.to.required(),
});

/** Returns the whole periods, as {from, to}, that overlap the range. Throws a 422 above MAX_REPORT_PERIODS. */
export function listReportPeriods({group, from, to}) {
  if (getPeriod(group, from, MAX_REPORT_PERIODS).from <= to) {
    throw createFieldError('to', 'tooManyItems', {limit: MAX_REPORT_PERIODS});
  }
  const periods = [];
  let period = getPeriod(group, from);
  while (period.from <= to) {
    periods.push(period);
    period = getPeriod(group, period.from, 1);
  }
  return periods;
}

/** Returns [{start, income, expense}]. `dailyTotals` is sorted oldest first. */
export const sumByPeriod = (periods, dailyTotals) =>
  periods.map(period => {
    const {income, expense} = sumIncomeAndExpense(
      sliceByDate(dailyTotals, period),
    );
    return {start: period.from, income, expense};
  });

/**
 * Returns {periods, vehicles} for `query`, which is {group, from, to}.
 * A period that the range cuts keeps its calendar `start` and sums only the days inside the range.
 */
export const getReport = (books, query) => ({
  periods: sumByPeriod(
    listReportPeriods(query),
    sliceByDate(books.listDailyTotals(), query),
  ),
  vehicles: listVehicleProfits(books, query),
});
