import {
  buildHomeSummary,
  getHomeSummary,
} from '@yolkasa/books/figures/homeSummary';
import {useContext, useMemo} from 'react';
import {StoredHomeTotalsContext} from '~providers/contexts';
import useToday from './useToday';

/** Home's figures. While `books` is null they come from the stored totals. */
const useHomeSummary = books => {
  const storedTotals = useContext(StoredHomeTotalsContext);
  const today = useToday();
  return useMemo(
    () =>
      books
        ? getHomeSummary(books, today)
        : buildHomeSummary(storedTotals, today),
    [books, storedTotals, today],
  );
};

export default useHomeSummary;
