import {getFillFigures} from '@yolkasa/books/figures/fuelConsumption';
import {getFuelPayer} from '@yolkasa/books/figures/fuelPayments';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RECORD_ICONS} from '~components';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';
import {formatConsumption} from './fuelLabels';

const FuelRow = ({books, entry, showsVehicle}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const openRecord = useOpenRecord();
  const {distance, consumption} = getFillFigures(books, entry);

  return (
    <ListRow
      testID="fuel-row"
      icon={RECORD_ICONS.fuel}
      title={
        showsVehicle
          ? books.get('vehicles', entry.vehicleId)?.plate
          : format.kilometres(entry.odometer)
      }
      subtitle={joinDetails(
        format.day(entry.date),
        format.litres(entry.litres),
        distance !== null && format.kilometres(distance),
        t(`fuel.payers.${getFuelPayer(entry)}`),
      )}
      value={format.money(entry.amount)}
      caption={
        entry.partial
          ? t('fuel.partialShort')
          : consumption !== null && formatConsumption(consumption, format)
      }
      isPending={books.isPending('fuel', entry.id)}
      onPress={() => openRecord('fuel', entry.id)}
    />
  );
};

export default memo(FuelRow);
