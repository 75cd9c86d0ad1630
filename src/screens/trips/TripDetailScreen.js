import {getRecordName} from '@yolkasa/books/figures/directory';
import {getTripReferences} from '@yolkasa/books/figures/tripList';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  HistoryLink,
  ListRow,
  Notice,
  RECORD_ICONS,
  RouteLabel,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '~components';
import useBooks from '~hooks/useBooks';
import useExistingRecord from '~hooks/useExistingRecord';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';
import TripActionList from './TripActionList';
import {TripCostList, TripProfitCard} from './TripFigures';
import TripStatusPill from './TripStatusPill';
import useTripActions from './useTripActions';
import useTripCopyActions from './useTripCopyActions';

const MAIN_ACTIONS = {
  planned: {name: 'complete', icon: Check},
  completed: {name: 'invoice', icon: RECORD_ICONS.invoices},
  cancelled: {name: 'reopen', icon: RotateCcw},
};

const TripDetail = ({trip}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const openRecord = useOpenRecord();
  const actions = {
    ...useTripActions(books, trip),
    ...useTripCopyActions(books, trip),
  };
  const {customer, vehicle, driver, invoice} = getTripReferences(books, trip);
  const mainAction = MAIN_ACTIONS[trip.status];

  const renderLink = (type, record, subtitle) =>
    record && (
      <ListRow
        hasChevron
        icon={RECORD_ICONS[type]}
        title={record.number ?? getRecordName(record)}
        subtitle={subtitle}
        onPress={() => openRecord(type, record.id)}
      />
    );

  return (
    <Screen>
      <ScreenHeader
        title={t('trips.trip')}
        subtitle={joinDetails(
          format.dayHeading(trip.date),
          books.isPending('trips', trip.id) && t('common.waitingToSend'),
        )}
        actions={<TripStatusPill status={trip.status} />}>
        <RouteLabel
          origin={trip.origin}
          destination={trip.destination}
          variant="title"
          color="onHeader"
        />
      </ScreenHeader>
      <ScrollBody>
        {trip.status === 'cancelled' && (
          <Notice tone="warning" message={t('trips.cancelMessage')} />
        )}
        {trip.status === 'completed' && trip.onAccount && (
          <Notice message={t('trips.isOnAccount')} />
        )}
        <TripProfitCard books={books} trip={trip} />
        <RowGroup>
          {renderLink('customers', customer, t('fields.customerId'))}
          {renderLink('vehicles', vehicle, t('fields.vehicleId'))}
          {renderLink('drivers', driver, t('fields.driverId'))}
          {renderLink('invoices', invoice, t('recordTypes.invoices'))}
        </RowGroup>
        {trip.note && <Notice tone="neutral" message={trip.note} />}
        <TripCostList trip={trip} onEdit={actions.edit} />
        <TripActionList trip={trip} actions={actions} />
        <HistoryLink type="trips" id={trip.id} />
      </ScrollBody>
      <BottomBar>
        <Row gap="md">
          <Button
            flex={1}
            kind="secondary"
            icon={Pencil}
            label={t('common.edit')}
            onPress={actions.edit}
          />
          {mainAction && (
            <Button
              flex={1.4}
              icon={mainAction.icon}
              label={t(`trips.actions.${mainAction.name}`)}
              onPress={actions[mainAction.name]}
            />
          )}
        </Row>
      </BottomBar>
    </Screen>
  );
};

const TripDetailScreen = ({route}) => {
  const trip = useExistingRecord('trips', route.params.id);
  return trip ? <TripDetail key={trip.id} trip={trip} /> : <Screen />;
};

export default TripDetailScreen;
