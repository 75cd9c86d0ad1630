import {getPeriod} from '@yolkasa/books/days';
import {getPeriodReport} from '@yolkasa/books/figures/periodReport';
import {listChartPeriods} from '@yolkasa/books/figures/reportChart';
import {useMemo} from 'react';
import useBooks from '~hooks/useBooks';

/** Returns {range, report, periods, selectedPeriod} for the period containing `day`, which is not after `lastChartDay`. */
const usePeriodReport = ({group, day, lastChartDay, periodCount}) => {
  const books = useBooks();
  return useMemo(() => {
    const range = getPeriod(group, day);
    const periods = listChartPeriods(books, {
      group,
      day,
      today: lastChartDay,
      count: periodCount,
    });
    return {
      range,
      report: getPeriodReport(books, range),
      periods,
      selectedPeriod: periods.find(({from}) => from === range.from),
    };
  }, [books, group, day, lastChartDay, periodCount]);
};

export default usePeriodReport;
