// The screen that shows the figure behind each report metric.
import {getPeriod, PERIOD_GROUPS} from '@yolkasa/books/days';
import {getRecordRoute} from '~routes/recordRoutes';

// Without `pop`, navigate would push a second copy of the tabs.
const getTabLink = (labelKey, screen) => ({
  labelKey,
  route: ['Tabs', {screen}, {pop: true}],
});

function getReportsLink({from, to}) {
  if (!from) {
    return {labelKey: 'reports', route: ['Reports', {group: 'month'}]};
  }
  const group = PERIOD_GROUPS.find(
    candidate => getPeriod(candidate, from).to >= to,
  );
  return {
    labelKey: 'reports',
    route: ['Reports', {group: group ?? 'month', day: from}],
  };
}

const METRIC_LINKS = {
  cash: getTabLink('cash', 'Cash'),
  collections: getTabLink('customers', 'Customers'),
  receivables: {labelKey: 'receivables', route: ['Receivables']},
  payables: {labelKey: 'payables', route: ['Payables']},
  driverBalance: {labelKey: 'drivers', route: ['Drivers']},
  fuel: {labelKey: 'fuel', route: ['Fuel']},
};

/** Returns {labelKey, route}, where `route` holds the arguments of navigation.navigate. */
export function getReportLink(payload) {
  const {metric, customerId, driverId, vehicleId, from, to} = payload;
  if (customerId) {
    return {
      labelKey: 'statement',
      route: getRecordRoute('customers', customerId),
    };
  }
  if (driverId) {
    return {labelKey: 'statement', route: getRecordRoute('drivers', driverId)};
  }
  if (vehicleId) {
    const range = from ? {from, to} : undefined;
    return {
      labelKey: 'vehicle',
      route: ['VehicleDetail', {id: vehicleId, range}],
    };
  }
  return METRIC_LINKS[metric] ?? getReportsLink(payload);
}
