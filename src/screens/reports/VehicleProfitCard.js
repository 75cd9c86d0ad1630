// The vehicles' profits, and the footer that brings their total to the period's net.
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Card, Column, DetailRow, Divider, Text} from '~components';
import useFormat from '~hooks/useFormat';
import VehicleProfitRow, {getBarScale} from './VehicleProfitRow';

const VehicleProfitCard = ({report, range}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {topVehicles, otherVehicles, allVehicles, netAdjustments, net} = report;
  const barScale = getBarScale(topVehicles);

  return (
    <Card title={t('reports.vehicleProfit')}>
      {topVehicles.length === 0 && (
        <Text color="muted">{t('reports.noVehicleActivity')}</Text>
      )}
      {topVehicles.map(row => (
        <VehicleProfitRow
          key={row.vehicleId}
          row={row}
          range={range}
          barScale={barScale}
        />
      ))}
      {otherVehicles.count > 0 && (
        <>
          <DetailRow
            label={t('reports.otherVehicles', {count: otherVehicles.count})}
            value={format.money(otherVehicles.profit)}
          />
          <Button
            compact
            kind="secondary"
            label={t('reports.showAllVehicles', {count: allVehicles.count})}
            onPress={() => navigation.navigate('VehicleProfits', range)}
          />
        </>
      )}
      <Divider />
      <Column gap="sm" testID="report-footer">
        <DetailRow
          label={t('reports.allVehicles')}
          value={format.money(allVehicles.profit)}
        />
        {netAdjustments.map(({name, amount}) => (
          <DetailRow
            key={name}
            label={t(`reports.netAdjustments.${name}`)}
            value={format.money(amount, {signed: true})}
          />
        ))}
        <DetailRow
          isTotal
          label={t('reports.net')}
          value={format.money(net)}
          color={net < 0 ? 'negative' : 'text'}
          testID="report-net"
        />
      </Column>
    </Card>
  );
};

export default VehicleProfitCard;
