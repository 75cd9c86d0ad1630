import {useTranslation} from 'react-i18next';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import ReportRow from './ReportRow';

/** Returns the profit or loss that fills a whole bar. */
export const getBarScale = rows =>
  Math.max(1, ...rows.map(row => Math.abs(row.profit)));

/** `row` comes from listVehicleRows. */
const VehicleProfitRow = ({row, barScale, style}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const openRecord = useOpenRecord();
  const isLoss = row.profit < 0;
  return (
    <ReportRow
      testID="vehicle-profit-row"
      label={row.plate}
      amount={row.profit}
      amountColor={isLoss ? 'negative' : 'positive'}
      bar={{
        ratio: Math.abs(row.profit) / barScale,
        color: isLoss ? 'lossBar' : 'profitBar',
      }}
      captions={['freight', 'costsAndFuel'].map(
        field =>
          `${t(`reports.vehicleFields.${field}`)} ${format.money(row[field])}`,
      )}
      style={style}
      onPress={() => openRecord('vehicles', row.vehicleId)}
    />
  );
};

export default VehicleProfitRow;
