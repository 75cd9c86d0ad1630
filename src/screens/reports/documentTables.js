// The tables of the shared report, as props of DocumentTable. `context` is {t, format}.
import {getCategoryLabel, TAX_FIELDS} from './reportLabels';

const VEHICLE_FIELDS = ['freight', 'tripCosts', 'fuel', 'profit'];

export const buildVehicleRow = (label, amounts, {format}) => ({
  cells: [label, ...VEHICLE_FIELDS.map(field => format.money(amounts[field]))],
});

export const buildVehicleColumns = ({t}) => [
  {label: t('reports.vehicleProfit'), isFlexible: true},
  ...VEHICLE_FIELDS.map(field => ({
    label: t(`reports.vehicleFields.${field}`),
    align: 'right',
  })),
];

export function buildVehicleTable(report, context) {
  const {t, format} = context;
  const {topVehicles, otherVehicles, allVehicles, netAdjustments, net} = report;
  const buildFooterRow = (label, text) => ({cells: [label, '', '', '', text]});
  const rows = [
    ...topVehicles.map(row => buildVehicleRow(row.plate, row, context)),
    otherVehicles.count > 0 &&
      buildVehicleRow(
        t('reports.otherVehicles', {count: otherVehicles.count}),
        otherVehicles,
        context,
      ),
    {
      ...buildVehicleRow(t('reports.allVehicles'), allVehicles, context),
      isEmphasized: true,
    },
    ...netAdjustments.map(({name, amount}) =>
      buildFooterRow(
        t(`reports.netAdjustments.${name}`),
        format.money(amount, {signed: true}),
      ),
    ),
    {
      ...buildFooterRow(t('reports.net'), format.money(net)),
      isEmphasized: true,
    },
  ];
  return {columns: buildVehicleColumns(context), rows: rows.filter(Boolean)};
}

/** `items` is [[label, amount]]. */
const buildAmountTable = (title, items, {t, format}) => ({
  columns: [
    {label: title, isFlexible: true},
    {label: t('fields.amount'), align: 'right'},
  ],
  rows:
    items.length > 0
      ? items.map(([label, amount]) => ({cells: [label, format.money(amount)]}))
      : [{cells: [t('common.none'), '']}],
});

export const buildCategoryTable = ({categories}, context) =>
  buildAmountTable(
    context.t('reports.expensesByCategory'),
    categories.map(row => [getCategoryLabel(row.key, context.t), row.amount]),
    context,
  );

export const buildCustomerTable = ({topCustomers}, context) =>
  buildAmountTable(
    context.t('reports.topCustomers'),
    topCustomers.map(row => [row.title, row.amount]),
    context,
  );

export const buildTaxTable = ({taxes}, context) =>
  buildAmountTable(
    context.t('reports.taxes'),
    TAX_FIELDS.map(field => [
      context.t(`reports.taxFields.${field}`),
      taxes[field],
    ]),
    context,
  );
