// The periods and the axis of the income and expense chart.
import {getPeriod} from '../days.js';
import {getIncomeAndExpense} from './dashboard.js';

const SECTION_COUNT = 3;
const KURUS_PER_LIRA = 100;
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const MIN_STEP_LIRA = 1_000;

/**
 * Returns `count` periods as {from, to, income, expense, net}, oldest first, one of which contains `day`.
 * Pages are counted back from today's period, so selecting another period of a page does not move its bars.
 */
export function listChartPeriods(books, {group, day, today, count}) {
  let firstOffset = 1 - count;
  while (getPeriod(group, today, firstOffset).from > day) {
    firstOffset -= count;
  }
  return Array.from({length: count}, (_, index) => {
    const period = getPeriod(group, today, firstOffset + index);
    return {...period, ...getIncomeAndExpense(books, period)};
  });
}

function findRoundStep(minimumStep, magnitude = MIN_STEP_LIRA) {
  const step = STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
    candidate => candidate >= minimumStep,
  );
  return step ?? findRoundStep(minimumStep, magnitude * 10);
}

/** Returns {maxAmount, tickLiras}: the top of the axis in kuruş, and its round ticks in lira from zero up. */
export function getChartAxis(periods) {
  const largestAmount = Math.max(
    ...periods.flatMap(({income, expense}) => [income, expense]),
  );
  const stepLira = findRoundStep(
    largestAmount / KURUS_PER_LIRA / SECTION_COUNT,
  );
  return {
    maxAmount: stepLira * SECTION_COUNT * KURUS_PER_LIRA,
    tickLiras: Array.from(
      {length: SECTION_COUNT + 1},
      (_, index) => index * stepLira,
    ),
  };
}
