import {filterFuelEntries} from '@yolkasa/books/figures/fuelList';
import {listDuplicateFuelCosts} from '@yolkasa/books/figures/fuelMatches';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  DateFilterChips,
  EmptyView,
  HeaderFigure,
  Notice,
  RECORD_ICONS,
  Screen,
  ScreenHeader,
} from '~components';
import useBooks from '~hooks/useBooks';
import useDateFilter from '~hooks/useDateFilter';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import VehicleFilter from '~screens/vehicles/VehicleFilter';
import {joinDetails} from '~translations/formatter';
import FuelRow from './FuelRow';

const FuelListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const today = useToday();
  const dateFilter = useDateFilter('threeMonths');
  const [vehicleId, setVehicleId] = useState(null);
  const {range} = dateFilter;
  const {entries, amount, litres} = useMemo(
    () => filterFuelEntries(books, {range, vehicleId}),
    [books, range, vehicleId],
  );
  const duplicateCount = useMemo(
    () => listDuplicateFuelCosts(books, today).length,
    [books, today],
  );
  const hasEntries = books.list('fuel').length > 0;
  const openForm = () =>
    navigation.navigate(
      'FuelForm',
      vehicleId ? {prefill: {vehicleId}} : undefined,
    );

  const filters = (
    <>
      {duplicateCount > 0 && (
        <Notice
          tone="warning"
          message={t('fuel.duplicates.count', {count: duplicateCount})}
          actionLabel={t('fuel.duplicates.review')}
          onAction={() => navigation.navigate('DuplicateFuel')}
        />
      )}
      <DateFilterChips
        filter={dateFilter}
        presets={['threeMonths', 'thisMonth', 'lastMonth', 'all']}
      />
      {books.list('vehicles').length > 1 && (
        <VehicleFilter value={vehicleId} onChange={setVehicleId} />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.Fuel')}
        subtitle={
          hasEntries &&
          joinDetails(
            t('fuel.count', {count: entries.length}),
            format.litres(litres),
          )
        }
        addLabel={t('fuel.new')}
        onAdd={openForm}>
        {hasEntries && (
          <HeaderFigure
            label={format.dayRange(range)}
            amount={amount}
            testID="fuel-total"
          />
        )}
      </ScreenHeader>
      <CardList
        data={entries}
        keyExtractor={entry => entry.id}
        renderRow={entry => (
          <FuelRow showsVehicle books={books} entry={entry} />
        )}
        header={hasEntries && filters}
        empty={
          hasEntries ? (
            <EmptyView
              icon={RECORD_ICONS.fuel}
              tone="neutral"
              title={t('vehicles.noneInPeriod.fuel')}
              message={t('vehicles.noneInPeriodHint')}
            />
          ) : (
            <EmptyView
              icon={RECORD_ICONS.fuel}
              title={t('fuel.emptyTitle')}
              message={t('fuel.emptyMessage')}
              actionLabel={t('fuel.add')}
              onAction={openForm}
            />
          )
        }
      />
    </Screen>
  );
};

export default FuelListScreen;
