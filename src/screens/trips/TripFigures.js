import {getTripProfit} from '@yolkasa/books/figures/tripProfit';
import {useTranslation} from 'react-i18next';
import {
  Card,
  CATEGORY_ICONS,
  DetailRow,
  Divider,
  ListRow,
  RowGroup,
  SectionHeading,
} from '~components';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';
import {getPayerLabel} from './costLabels';
import {CostSplitBar, ProfitFigures} from './ProfitSummary';

export const TripProfitCard = ({books, trip}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const profit = getTripProfit(books, trip);
  const isCancelled = trip.status === 'cancelled';
  const rate = trip.ratePerTonne ? ` × ${format.money(trip.ratePerTonne)}` : '';

  return (
    <Card gap="sm">
      {!isCancelled && (
        <>
          <ProfitFigures profit={profit} />
          <CostSplitBar profit={profit} />
          <Divider />
        </>
      )}
      {trip.tonnage !== null && (
        <DetailRow
          label={t('fields.tonnage')}
          value={format.tonnage(trip.tonnage) + rate}
        />
      )}
      <DetailRow
        label={t('fields.freightPrice')}
        value={format.money(trip.freightPrice)}
      />
      <DetailRow
        label={t('fields.costs')}
        value={format.money(profit.totalCosts)}
      />
      {!isCancelled && profit.defaultDriverPay > 0 && (
        <DetailRow
          label={t('costKinds.driverPay')}
          value={format.money(profit.defaultDriverPay)}
        />
      )}
    </Card>
  );
};

export const TripCostList = ({trip, onEdit}) => {
  const {t} = useTranslation();
  const format = useFormat();
  if (trip.costs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('fields.costs')} />
      <RowGroup>
        {trip.costs.map(line => (
          <ListRow
            key={line.id}
            icon={CATEGORY_ICONS[line.kind]}
            title={t(`costKinds.${line.kind}`)}
            subtitle={joinDetails(
              getPayerLabel(line, t),
              line.date && format.day(line.date),
              line.note,
            )}
            value={format.money(line.amount)}
            onPress={onEdit}
          />
        ))}
      </RowGroup>
    </>
  );
};
