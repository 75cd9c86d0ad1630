import {useNavigation} from '@react-navigation/native';
import {
  getFuelAverages,
  getLatestOdometer,
} from '@yolkasa/books/figures/fuelConsumption';
import {filterFuelEntries} from '@yolkasa/books/figures/fuelList';
import {filterTrips} from '@yolkasa/books/figures/tripList';
import {getVehicleProfit} from '@yolkasa/books/figures/vehicleProfit';
import Pencil from 'lucide-react-native/icons/pencil';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  CardList,
  DateFilterChips,
  EmptyView,
  HeaderFigure,
  IconButton,
  RECORD_ICONS,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '~components';
import useBooks from '~hooks/useBooks';
import useDateFilter from '~hooks/useDateFilter';
import useExistingRecord from '~hooks/useExistingRecord';
import useFormat from '~hooks/useFormat';
import FuelRow from '~screens/fuel/FuelRow';
import {joinDetails} from '~translations/formatter';
import VehicleDocuments from './VehicleDocuments';
import VehicleFigures from './VehicleFigures';
import VehicleTripRow from './VehicleTripRow';

const VehicleDetail = ({vehicle, initialRange}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const books = useBooks();
  const dateFilter = useDateFilter(initialRange ?? 'thisMonth');
  const [logType, setLogType] = useState('fuel');
  const {range} = dateFilter;
  const vehicleId = vehicle.id;
  const {profit, averages, logs} = useMemo(
    () => ({
      profit: getVehicleProfit(books, vehicleId, range),
      averages: getFuelAverages(books, vehicleId, range),
      logs: {
        fuel: filterFuelEntries(books, {range, vehicleId}).entries,
        trips: filterTrips(books, {range, vehicleId, status: 'all'}).trips,
      },
    }),
    [books, vehicleId, range],
  );
  const hasHistory = books.listBy(logType, 'vehicleId', vehicleId).length > 0;
  const openForm = () => navigation.navigate('VehicleForm', {id: vehicleId});

  const summary = (
    <>
      <DateFilterChips
        filter={dateFilter}
        presets={['thisMonth', 'lastMonth', 'threeMonths', 'all']}
      />
      <VehicleFigures profit={profit} averages={averages} />
      <VehicleDocuments vehicle={vehicle} onEdit={openForm} />
      <SegmentedControl
        label={t('vehicles.log')}
        options={Object.entries(logs).map(([type, records]) => ({
          value: type,
          label: `${t(`vehicles.logs.${type}`)} ${format.number(records.length)}`,
          icon: RECORD_ICONS[type],
        }))}
        value={logType}
        onChange={setLogType}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={vehicle.plate}
        subtitle={joinDetails(
          vehicle.type,
          format.kilometres(getLatestOdometer(books, vehicle)),
          vehicle.archived && t('common.archivedFilter'),
        )}
        actions={
          <IconButton
            icon={Pencil}
            label={t('vehicles.edit')}
            onPress={openForm}
          />
        }>
        <HeaderFigure
          label={joinDetails(
            t(profit.profit < 0 ? 'common.loss' : 'common.profit'),
            format.dayRange(range),
          )}
          amount={profit.profit}
          testID="vehicle-profit"
        />
      </ScreenHeader>
      <CardList
        data={logs[logType]}
        keyExtractor={record => record.id}
        renderRow={record =>
          logType === 'fuel' ? (
            <FuelRow books={books} entry={record} />
          ) : (
            <VehicleTripRow books={books} trip={record} />
          )
        }
        header={summary}
        empty={
          <EmptyView
            icon={RECORD_ICONS[logType]}
            tone="neutral"
            title={t(
              hasHistory
                ? `vehicles.noneInPeriod.${logType}`
                : `${logType}.emptyTitle`,
            )}
            message={t(
              hasHistory
                ? 'vehicles.noneInPeriodHint'
                : `${logType}.emptyMessage`,
            )}
          />
        }
      />
      {!vehicle.archived && (
        <BottomBar>
          <Button
            icon={RECORD_ICONS.fuel}
            label={t('fuel.add')}
            onPress={() =>
              navigation.navigate('FuelForm', {prefill: {vehicleId}})
            }
          />
        </BottomBar>
      )}
    </Screen>
  );
};

/** Route params: the vehicle's `id`, and optionally the `range` to open with. */
const VehicleDetailScreen = ({route}) => {
  const {id, range} = route.params;
  const vehicle = useExistingRecord('vehicles', id);
  return vehicle ? (
    <VehicleDetail vehicle={vehicle} initialRange={range} />
  ) : (
    <Screen />
  );
};

export default VehicleDetailScreen;
