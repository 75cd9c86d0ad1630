import {getPeriod} from '@yolkasa/books/days';
import {getLatestOdometer} from '@yolkasa/books/figures/fuelConsumption';
import {getVehicleProfit} from '@yolkasa/books/figures/vehicleProfit';
import {useTranslation} from 'react-i18next';
import {ArchivableRow, RECORD_ICONS} from '~components';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import useToday from '~hooks/useToday';
import {joinDetails} from '~translations/formatter';
import {describeTimeLeft, getExpiryTone} from './documentLabels';

/** `expiringDocument` is the vehicle's most urgent {field, date}, if it has one. */
const VehicleRow = ({books, vehicle, expiringDocument}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openRecord = useOpenRecord();
  const {profit} = getVehicleProfit(
    books,
    vehicle.id,
    getPeriod('month', today),
  );
  const expiryTone =
    expiringDocument && getExpiryTone(expiringDocument.date, today);

  return (
    <ArchivableRow
      testID="vehicle-row"
      type="vehicles"
      record={vehicle}
      icon={RECORD_ICONS.vehicles}
      tone={expiryTone}
      title={vehicle.plate}
      subtitle={
        expiringDocument
          ? joinDetails(
              t(`vehicles.documentNames.${expiringDocument.field}`),
              describeTimeLeft(expiringDocument.date, {today, t}),
            )
          : joinDetails(
              vehicle.type,
              format.kilometres(getLatestOdometer(books, vehicle)),
            )
      }
      subtitleColor={expiryTone}
      value={!vehicle.archived && format.money(profit)}
      valueColor={profit < 0 ? 'negative' : 'text'}
      caption={t(
        profit < 0 ? 'vehicles.lossThisMonth' : 'vehicles.profitThisMonth',
      )}
      isPending={books.isPending('vehicles', vehicle.id)}
      onPress={() => openRecord('vehicles', vehicle.id)}
    />
  );
};

export default VehicleRow;
