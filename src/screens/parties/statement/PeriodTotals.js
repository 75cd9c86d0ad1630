// A supplier's totals for the period, to compare with the bill.
import {summarizeMovements} from '@yolkasa/books/figures/settlement';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow} from '~components';
import useFormat from '~hooks/useFormat';

const PeriodTotals = ({rows}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const movements = useMemo(() => summarizeMovements(rows), [rows]);
  return (
    movements.length > 0 && (
      <Card gap="xs">
        {movements.map(({kind, count, amount}) => (
          <DetailRow
            key={kind}
            label={`${t(`parties.movements.${kind}`)} (${format.number(count)})`}
            value={format.money(amount)}
            testID={`period-total-${kind}`}
          />
        ))}
      </Card>
    )
  );
};

export default PeriodTotals;
