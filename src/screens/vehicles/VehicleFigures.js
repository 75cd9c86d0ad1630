import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, DetailRow, Row, SplitBar, Text} from '~components';
import useFormat from '~hooks/useFormat';
import FuelFigure from '~screens/fuel/FuelFigure';
import {formatConsumption} from '~screens/fuel/fuelLabels';
import {spacing} from '~theme';

/** `profit` comes from getVehicleProfit, and `averages` from getFuelAverages. */
const VehicleFigures = ({
  profit: {freight, tripCosts, fuel, profit},
  averages,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const averageFormatters = {
    consumption: value => formatConsumption(value, format),
    costPerKilometre: format.money,
    distance: format.kilometres,
    pricePerLitre: format.money,
  };

  return (
    <Card gap="sm">
      <DetailRow label={t('entries.freight')} value={format.money(freight)} />
      <DetailRow label={t('costKinds.fuel')} value={format.money(-fuel)} />
      <DetailRow
        label={t('vehicles.tripCosts')}
        value={format.money(-tripCosts)}
      />
      <SplitBar
        parts={[
          {value: fuel, color: 'accent'},
          {value: tripCosts, color: 'tollBar'},
          {value: profit, color: 'profitBar'},
        ]}
      />
      {averages ? (
        <Row wrap style={styles.averages}>
          {Object.entries(averageFormatters).map(([name, formatValue]) => (
            <FuelFigure
              key={name}
              label={t(`vehicles.averages.${name}`)}
              value={averages[name]}
              formatValue={formatValue}
              style={styles.average}
              testID={`vehicle-${name}`}
            />
          ))}
        </Row>
      ) : (
        <Text variant="caption" color="muted">
          {t('vehicles.noAverages')}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  averages: {rowGap: spacing.sm, marginTop: spacing.xs},
  average: {minWidth: '48%'},
});

export default VehicleFigures;
