// Words shared by the report's screens and its image.
const CATEGORY_KEYS = {
  fuel: 'costKinds.fuel',
  driverPay: 'costKinds.driverPay',
  salary: 'entries.salary',
};

const AXIS_UNITS = [
  {name: 'billion', size: 1e9},
  {name: 'million', size: 1e6},
  {name: 'thousand', size: 1e3},
];

export const TAX_FIELDS = [
  'net',
  'vat',
  'withheld',
  'vatAfterWithholding',
  'stopaj',
];

/** Takes the category of an expense ledger entry. */
export const getCategoryLabel = (category, t) =>
  t(CATEGORY_KEYS[category] ?? `categories.${category}`);

export function formatPeriod(group, period, format) {
  if (group === 'month') {
    return format.month(period.from);
  }
  return group === 'week'
    ? format.dayRange(period)
    : format.relativeDay(period.from);
}

/** Shortens a round axis value: 250000 becomes "₺250k". */
export function formatAxisTick(lira, {t, format}) {
  const unit = AXIS_UNITS.find(({size}) => lira >= size);
  return unit
    ? t(`reports.axisUnits.${unit.name}`, {
        value: format.number(lira / unit.size),
      })
    : '0';
}
