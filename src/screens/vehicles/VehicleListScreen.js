import {compareByName} from '@yolkasa/books/figures/directory';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ArchivableRow,
  CardList,
  EmptyView,
  RECORD_ICONS,
  Screen,
  ScreenHeader,
} from '~components';
import useBooks from '~hooks/useBooks';

const VehicleListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const vehicles = useMemo(
    () => [...books.list('vehicles')].sort(compareByName),
    [books],
  );
  const openForm = params => navigation.navigate('VehicleForm', params);

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.Vehicles')}
        addLabel={t('vehicles.new')}
        onAdd={() => openForm()}
      />
      <CardList
        data={vehicles}
        keyExtractor={vehicle => vehicle.id}
        renderRow={vehicle => (
          <ArchivableRow
            type="vehicles"
            record={vehicle}
            icon={RECORD_ICONS.vehicles}
            title={vehicle.plate}
            subtitle={vehicle.type}
            isPending={books.isPending('vehicles', vehicle.id)}
            onPress={() => openForm({id: vehicle.id})}
          />
        )}
        empty={
          <EmptyView
            icon={RECORD_ICONS.vehicles}
            title={t('vehicles.emptyTitle')}
            message={t('vehicles.emptyMessage')}
            actionLabel={t('vehicles.add')}
            onAction={() => openForm()}
          />
        }
      />
    </Screen>
  );
};

export default VehicleListScreen;
