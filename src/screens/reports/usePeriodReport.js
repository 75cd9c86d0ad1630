import {getPeriod} from '@yolkasa/books/days';
import {getPeriodReport} from '@yolkasa/books/figures/periodReport';
import {listChartPeriods} from '@yolkasa/books/figures/reportChart';
import {useMemo} from 'react';
import useBooks from '~hooks/useBooks';
import useToday from '~hooks/useToday';

/** Returns {range, report, periods, selectedPeriod} for the period containing `day`, which is today or earlier. */
const usePeriodReport = ({group, day, periodCount}) => {
  const books = useBooks();
  const today = useToday();
  return useMemo(() => {
    const range = getPeriod(group, day);
    const periods = listChartPeriods(books, {
      group,
      day,
      today,
      count: periodCount,
    });
    return {
      range,
      report: getPeriodReport(books, range),
      periods,
      selectedPeriod: periods.find(({from}) => from === range.from),
    };
  }, [books, today, group, day, periodCount]);
};

export default usePeriodReport;
