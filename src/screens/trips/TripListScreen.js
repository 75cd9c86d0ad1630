import {filterTrips, TRIP_STATUSES} from '@yolkasa/books/figures/tripList';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipScroller,
  EmptyView,
  HeaderStat,
  IconButton,
  List,
  NoMatchesView,
  Notice,
  RECORD_ICONS,
  Row,
  Screen,
  ScreenHeader,
} from '~components';
import useBooks from '~hooks/useBooks';
import useDateFilter from '~hooks/useDateFilter';
import useFormat from '~hooks/useFormat';
import useSearch from '~hooks/useSearch';
import {joinDetails} from '~translations/formatter';
import TripCard from './TripCard';
import TripFilterSheet from './TripFilterSheet';

const TripListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const search = useSearch();
  const dateFilter = useDateFilter('all');
  const [status, setStatus] = useState('all');
  const [vehicleId, setVehicleId] = useState(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const {range} = dateFilter;
  const {matcher} = search;
  const {trips, counts, freight, profit} = useMemo(
    () => filterTrips(books, {range, vehicleId, status, matcher}),
    [books, range, vehicleId, status, matcher],
  );
  const hasTrips = books.list('trips').length > 0;
  const filterText = joinDetails(
    dateFilter.preset !== 'all' && format.dayRange(range),
    books.get('vehicles', vehicleId)?.plate,
  );
  const openForm = () => navigation.navigate('TripForm');

  function clearFilters() {
    dateFilter.setSelection('all');
    setVehicleId(null);
  }

  const filters = (
    <>
      <ChipScroller>
        {['all', ...TRIP_STATUSES].map(name => (
          <Chip
            key={name}
            label={`${t(`trips.statuses.${name}`)} ${format.number(counts[name])}`}
            isSelected={status === name}
            onPress={() => setStatus(name)}
          />
        ))}
      </ChipScroller>
      {filterText !== '' && (
        <Notice
          icon={SlidersHorizontal}
          message={filterText}
          actionLabel={t('common.clear')}
          onAction={clearFilters}
        />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.Trips')}
        subtitle={t('trips.count', {count: trips.length})}
        search={search}
        actions={
          <IconButton
            icon={SlidersHorizontal}
            label={t('common.filter')}
            onPress={() => setIsFilterOpen(true)}
          />
        }
        addLabel={t('trips.new')}
        onAdd={openForm}
        footer={
          hasTrips && (
            <Row wrap gap="xxl">
              <HeaderStat
                label={t('entries.freight')}
                amount={freight}
                testID="trips-freight"
              />
              <HeaderStat
                label={t(profit < 0 ? 'common.loss' : 'common.profit')}
                amount={profit}
                testID="trips-profit"
              />
            </Row>
          )
        }
      />
      <List
        data={trips}
        keyExtractor={trip => trip.id}
        renderItem={({item}) => <TripCard books={books} trip={item} />}
        header={hasTrips && filters}
        empty={
          hasTrips ? (
            <NoMatchesView />
          ) : (
            <EmptyView
              icon={RECORD_ICONS.trips}
              title={t('trips.emptyTitle')}
              message={t('trips.emptyMessage')}
              actionLabel={t('trips.add')}
              onAction={openForm}
            />
          )
        }
      />
      {isFilterOpen && (
        <TripFilterSheet
          dateFilter={dateFilter}
          vehicleId={vehicleId}
          onVehicleChange={setVehicleId}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
};

export default TripListScreen;
