// Every vehicle's profit for the range in the params, for fleets too large for the report's card.
import {
  listVehicleRows,
  sumVehicleRows,
} from '@yolkasa/books/figures/periodReport';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CARD_PADDING,
  CardList,
  HeaderFigure,
  Screen,
  ScreenHeader,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import VehicleProfitRow, {getBarScale} from './VehicleProfitRow';

const VehicleProfitsScreen = ({route: {params: range}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const rows = useMemo(() => listVehicleRows(books, range), [books, range]);
  const barScale = getBarScale(rows);

  return (
    <Screen>
      <ScreenHeader
        title={t('reports.vehicleProfit')}
        subtitle={format.dayRange(range)}>
        <HeaderFigure
          label={t('reports.allVehicles')}
          amount={sumVehicleRows(rows).profit}
        />
      </ScreenHeader>
      <CardList
        data={rows}
        keyExtractor={row => row.vehicleId}
        renderRow={row => (
          <VehicleProfitRow
            row={row}
            range={range}
            barScale={barScale}
            style={styles.row}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({row: {padding: CARD_PADDING}});

export default VehicleProfitsScreen;
