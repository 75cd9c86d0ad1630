import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useFormat from '~hooks/useFormat';
import ReportRow from './ReportRow';

/** Returns the profit or loss that fills a whole bar. */
export const getBarScale = rows =>
  Math.max(1, ...rows.map(row => Math.abs(row.profit)));

/** `row` comes from listVehicleRows. */
const VehicleProfitRow = ({row, range, barScale, style}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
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
      onPress={() =>
        navigation.navigate('VehicleDetail', {id: row.vehicleId, range})
      }
    />
  );
};

export default VehicleProfitRow;
