// Display text for values, in one language.
import {addDays} from '@yolkasa/books/days';
import {formatMoney, formatNumber} from '@yolkasa/books/format';
import {format as formatDate} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {tr} from 'date-fns/locale/tr';
import {parseISO} from 'date-fns/parseISO';

const DATE_LOCALES = {en: enGB, tr};

/** Joins the parts of a caption, skipping the empty ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export function createFormatter({t, language, today}) {
  const formatDay = (day, pattern) =>
    formatDate(parseISO(day), pattern, {locale: DATE_LOCALES[language]});
  const formatDayWithOptionalYear = (day, pattern) =>
    formatDay(
      day,
      day.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`,
    );

  function getRelativeDayName(day) {
    const key = {
      [addDays(today, -1)]: 'yesterday',
      [today]: 'today',
      [addDays(today, 1)]: 'tomorrow',
    }[day];
    return key && t(`dates.${key}`);
  }

  const format = {
    money: (amount, options) => formatMoney(amount, language, options),
    number: (value, options) => formatNumber(value, language, options),
    percent: value =>
      t('common.percent', {
        sign: value < 0 ? '−' : '',
        value: format.number(Math.abs(value)),
      }),
    tonnage: value => `${format.number(value, {minDecimals: 3})}\u00a0t`,
    litres: value => `${format.number(value)}\u00a0L`,
    kilometres: value => `${format.number(value)}\u00a0km`,
    route: ({origin, destination}) => `${origin} – ${destination}`,

    /** Any date-fns pattern. */
    dayPattern: formatDay,
    /** "21 Jan", with the year when it is not this one. */
    day: day => formatDayWithOptionalYear(day, 'd MMM'),
    fullDay: day => formatDay(day, 'd MMM yyyy'),
    numericDay: day => formatDay(day, 'dd.MM.yyyy'),
    relativeDay: day => getRelativeDayName(day) ?? format.day(day),
    /** "Today, 21 Jan" or "Tuesday, 19 Jan". */
    dayHeading: day =>
      `${getRelativeDayName(day) ?? formatDay(day, 'EEEE')}, ${format.day(day)}`,
    /** Takes a day or a YYYY-MM month. */
    month: month => formatDayWithOptionalYear(month, 'LLLL'),

    dayRange({from, to}) {
      if (from && to) {
        return from === to
          ? format.day(from)
          : `${format.day(from)} – ${format.day(to)}`;
      }
      if (from || to) {
        return t(from ? 'dates.since' : 'dates.until', {
          date: format.day(from ?? to),
        });
      }
      return t('dates.allTime');
    },

    /** Takes one entry of an error's `fields`. */
    fieldError: ({
      code,
      amount,
      limit,
      odometer,
      date,
      month,
      type,
      ...values
    }) =>
      t(
        [`fieldErrors.${code}`, `errors.${code}`, 'fieldErrors.invalidFormat'],
        {
          ...values,
          context: type,
          amount: amount !== undefined && format.money(amount),
          limit: limit !== undefined && format.number(limit),
          odometer: odometer !== undefined && format.kilometres(odometer),
          date: date && format.day(date),
          month: month && format.month(month),
        },
      ),

    /** Takes a DomainError, an ApiError or a StorageError. */
    error({code, fields}) {
      const [fieldError] = Object.values(fields ?? {});
      return fieldError
        ? format.fieldError(fieldError)
        : t([`errors.${code}`, 'errors.unexpected']);
    },
  };
  return format;
}
