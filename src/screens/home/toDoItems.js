// The rows of "To do". Each describer returns null, or {icon, tone, title, subtitle, route}.
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileClock from 'lucide-react-native/icons/file-clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {countDaysBetween} from '@yolkasa/books/days';
import {METHOD_ICONS, RECORD_ICONS} from '~components';
import {getRecordRoute} from '~routes/recordRoutes';
import {joinDetails} from '~translations/formatter';

/** Returns the tone and the title for a deadline, from the translations under `key`. */
function describeDeadline(key, date, {t, summary}) {
  const count = countDaysBetween(summary.day, date);
  if (count < 0) {
    return {tone: 'negative', title: t(`${key}.past`, {count: -count})};
  }
  const when = ['today', 'tomorrow'][count] ?? 'later';
  return {tone: 'warning', title: t(`${key}.${when}`, {count})};
}

const describeRejectedChanges = ({rejectedCount, t}) =>
  rejectedCount === 0
    ? null
    : {
        icon: CloudAlert,
        tone: 'negative',
        title: t('home.toDo.rejectedChanges', {count: rejectedCount}),
        subtitle: t('home.toDo.rejectedChangesHint'),
        route: ['Sync'],
      };

function describeUninvoicedTrips({toDo, t, format}) {
  const {count, total, oldestAgeDays} = toDo.uninvoicedTrips;
  if (count === 0) {
    return null;
  }
  return {
    icon: FileClock,
    tone: 'warning',
    title: t('home.toDo.uninvoicedTrips', {count}),
    subtitle: joinDetails(
      format.money(total),
      oldestAgeDays > 0 && t('home.toDo.oldestAge', {count: oldestAgeDays}),
    ),
    route: ['UninvoicedTrips'],
  };
}

const describeOverdueCustomers = ({summary, t, format}) =>
  summary.overdue === 0
    ? null
    : {
        icon: ClockAlert,
        tone: 'negative',
        title: t('home.toDo.overdueCustomers', {
          count: summary.overdueDebtorCount,
        }),
        subtitle: format.money(summary.overdue),
        route: ['Receivables', {view: 'overdue'}],
      };

function describeDueCheques(context) {
  const {toDo, books, t, format} = context;
  const {cheques, total} = toDo.dueCheques;
  if (cheques.length === 0) {
    return null;
  }
  const [earliest] = cheques;
  return {
    icon: METHOD_ICONS.cheque,
    ...describeDeadline('home.toDo.cheque', earliest.dueDate, context),
    subtitle: joinDetails(
      cheques.length === 1
        ? books.get('customers', earliest.partyId)?.title
        : t('home.toDo.dueCheques', {count: cheques.length}),
      format.money(total),
    ),
    route: ['Cheques'],
  };
}

function describeExpiringDocuments(context) {
  const [earliest, ...others] = context.toDo.expiringDocuments;
  if (!earliest) {
    return null;
  }
  const {vehicle, field, date} = earliest;
  return {
    icon: ShieldAlert,
    ...describeDeadline(`home.toDo.${field}`, date, context),
    subtitle: joinDetails(
      vehicle.plate,
      context.format.day(date),
      others.length > 0 &&
        context.t('home.toDo.moreDocuments', {count: others.length}),
    ),
    route: others.every(other => other.vehicle === vehicle)
      ? getRecordRoute('vehicles', vehicle.id)
      : ['Vehicles'],
  };
}

const describeDuplicateFuel = ({toDo: {duplicateFuelCosts}, t}) =>
  duplicateFuelCosts.length === 0
    ? null
    : {
        icon: RECORD_ICONS.fuel,
        tone: 'warning',
        title: t('home.toDo.duplicateFuel'),
        subtitle: t('home.toDo.duplicateFuelHint', {
          count: duplicateFuelCosts.length,
        }),
        route: ['DuplicateFuel'],
      };

const DESCRIBERS = [
  describeRejectedChanges,
  describeUninvoicedTrips,
  describeOverdueCustomers,
  describeDueCheques,
  describeExpiringDocuments,
  describeDuplicateFuel,
];

/** `context` is {toDo, summary, rejectedCount, books, t, format}. `route` holds the arguments of navigate. */
export const listToDoItems = context =>
  DESCRIBERS.map(describeItem => describeItem(context)).filter(Boolean);
