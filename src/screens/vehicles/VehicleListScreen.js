import {getPeriod} from '@yolkasa/books/days';
import {compareByName} from '@yolkasa/books/figures/directory';
import {getFleetProfit} from '@yolkasa/books/figures/fleetProfit';
import {listExpiringDocuments} from '@yolkasa/books/figures/vehicleDocuments';
import Archive from 'lucide-react-native/icons/archive';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  Chip,
  ChipScroller,
  EmptyView,
  HeaderFigure,
  NoMatchesView,
  RECORD_ICONS,
  Screen,
  ScreenHeader,
} from '~components';
import useBooks from '~hooks/useBooks';
import useSearch from '~hooks/useSearch';
import useToday from '~hooks/useToday';
import VehicleRow from './VehicleRow';

const VehicleListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const today = useToday();
  const search = useSearch();
  const [isArchiveChosen, setIsArchiveChosen] = useState(false);
  const expiringDocuments = listExpiringDocuments(books, today);
  const fleetProfit = useMemo(
    () => getFleetProfit(books, getPeriod('month', today)),
    [books, today],
  );
  const activeCount = books.listBy('vehicles', 'archived', false).length;
  const archivedCount = books.listBy('vehicles', 'archived', true).length;
  const showsArchive = isArchiveChosen && archivedCount > 0;
  const {matcher} = search;
  const vehicles = useMemo(
    () =>
      books
        .list('vehicles')
        .filter(({plate, type, archived}) =>
          matcher ? matcher([plate, type]) : archived === showsArchive,
        )
        .sort(compareByName),
    [books, matcher, showsArchive],
  );
  const openForm = () => navigation.navigate('VehicleForm');

  const viewChips = (
    <ChipScroller>
      <Chip
        label={`${t('vehicles.active')} ${activeCount}`}
        isSelected={!showsArchive}
        onPress={() => setIsArchiveChosen(false)}
      />
      <Chip
        icon={Archive}
        label={`${t('common.archivedFilter')} ${archivedCount}`}
        isSelected={showsArchive}
        onPress={() => setIsArchiveChosen(true)}
      />
    </ChipScroller>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.Vehicles')}
        subtitle={activeCount > 0 && t('vehicles.count', {count: activeCount})}
        search={search}
        addLabel={t('vehicles.new')}
        onAdd={openForm}>
        {activeCount > 0 && (
          <HeaderFigure
            label={t(
              fleetProfit < 0 ? 'vehicles.fleetLoss' : 'vehicles.fleetProfit',
            )}
            amount={fleetProfit}
          />
        )}
      </ScreenHeader>
      <CardList
        data={vehicles}
        keyExtractor={vehicle => vehicle.id}
        renderRow={vehicle => (
          <VehicleRow
            books={books}
            vehicle={vehicle}
            expiringDocument={expiringDocuments.find(
              document => document.vehicle.id === vehicle.id,
            )}
          />
        )}
        header={archivedCount > 0 && !matcher && viewChips}
        empty={
          matcher ? (
            <NoMatchesView />
          ) : (
            <EmptyView
              icon={RECORD_ICONS.vehicles}
              title={t(
                archivedCount > 0
                  ? 'vehicles.allArchived'
                  : 'vehicles.emptyTitle',
              )}
              message={t('vehicles.emptyMessage')}
              actionLabel={t('vehicles.add')}
              onAction={openForm}
            />
          )
        }
      />
    </Screen>
  );
};

export default VehicleListScreen;
