import {countDaysBetween} from '@yolkasa/books/days';

/** Says how long a document that is valid until `date` has left, or how long ago it expired. */
export function describeTimeLeft(date, {today, t}) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return t('vehicles.expiresToday');
  }
  return t(dayCount < 0 ? 'common.daysOverdue' : 'vehicles.daysLeft', {
    count: Math.abs(dayCount),
  });
}

export const getExpiryTone = (date, today) =>
  date < today ? 'negative' : 'warning';
