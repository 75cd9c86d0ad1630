import {getPeriod} from '@yolkasa/books/days';

const PERIOD_WORDS = {
  en: {
    months:
      'January February March April May June July August September October November December'.split(
        ' ',
      ),
    relative: {
      day: ['Today', 'Yesterday'],
      week: ['This week', 'Last week'],
      month: ['This month', 'Last month'],
    },
    formatDay: day => `On ${day}`,
    formatMonth: month => `In ${month}`,
    formatYear: year => `In ${year}`,
    formatRange: (from, to) => `From ${from} to ${to}`,
  },
  tr: {
    months:
      'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık'.split(
        ' ',
      ),
    relative: {
      day: ['Bugün', 'Dün'],
      week: ['Bu hafta', 'Geçen hafta'],
      month: ['Bu ay', 'Geçen ay'],
    },
    formatDay: day => `${day} günü`,
    formatMonth: month => `${month} döneminde`,
    formatYear: year => `${year} yılında`,
    formatRange: (from, to) => `${from} – ${to} arasında`,
  },
};

/** Returns the words that open a sentence about the range, such as "Last month" or "In March 2027". */
export function describePeriod({from, to}, today, language) {
  const words = PERIOD_WORDS[language];
  const isSameRange = range => range.from === from && range.to === to;
  const nameMonth = day =>
    `${words.months[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`;
  const nameDay = day => `${Number(day.slice(8))} ${nameMonth(day)}`;

  for (const [group, names] of Object.entries(words.relative)) {
    const name = names.find((_, index) =>
      isSameRange(getPeriod(group, today, -index)),
    );
    if (name) {
      return name;
    }
  }
  if (from === to) {
    return words.formatDay(nameDay(from));
  }
  if (isSameRange(getPeriod('month', from))) {
    return words.formatMonth(nameMonth(from));
  }
  const year = from.slice(0, 4);
  return isSameRange({from: `${year}-01-01`, to: `${year}-12-31`})
    ? words.formatYear(year)
    : words.formatRange(nameDay(from), nameDay(to));
}
