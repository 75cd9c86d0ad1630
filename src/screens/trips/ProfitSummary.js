// A trip's profit as a bar and as figures. `profit` comes from calculateTripProfit.
import {COST_KINDS} from '@yolkasa/books/records/tripCosts';
import {useTranslation} from 'react-i18next';
import {Column, MoneyFigure, SplitBar, Text} from '~components';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';

const COST_COLORS = {
  fuel: 'accent',
  toll: 'tollBar',
  driverPay: 'driverPayBar',
  other: 'otherBar',
};

export const CostSplitBar = ({profit: {costsByKind, profit}}) => (
  <SplitBar
    parts={[
      ...COST_KINDS.map(kind => ({
        value: costsByKind[kind],
        color: COST_COLORS[kind],
      })),
      {value: profit, color: 'profitBar'},
    ]}
  />
);

export const getProfitColor = amount => (amount < 0 ? 'negative' : 'positive');

export const ProfitFigures = ({
  profit: {profit, marginPercent, profitAfterDriverPay},
  fill,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const hasPrice = marginPercent !== null;

  return (
    <Column fill={fill}>
      <Text variant="label" color="muted" testID="trip-margin">
        {joinDetails(
          t(profit < 0 ? 'common.loss' : 'common.profit'),
          hasPrice && format.percent(Math.abs(marginPercent)),
        )}
      </Text>
      <MoneyFigure
        variant="figure"
        amount={profit}
        color={profit === 0 ? 'text' : getProfitColor(profit)}
        testID="trip-profit"
      />
      {hasPrice && profitAfterDriverPay !== null && (
        <Text
          variant="caption"
          color={profitAfterDriverPay < 0 ? 'negative' : 'muted'}>
          {t(
            profitAfterDriverPay < 0
              ? 'trips.lossAfterDriverPay'
              : 'trips.afterDriverPay',
            {amount: format.money(Math.abs(profitAfterDriverPay))},
          )}
        </Text>
      )}
    </Column>
  );
};
