import {getBalanceSide} from '@yolkasa/books/figures/statement';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '~components';
import useFormat from '~hooks/useFormat';

// The side on which the balance ends when more money moves than was owed.
const OVERPAID_SIDES = {collections: 'youOwe', payments: 'owesYou'};

const BalancePreview = ({
  type,
  partyType,
  preview: {balanceBefore, balanceAfter},
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const side = getBalanceSide(partyType, balanceAfter);
  const hasAmount = balanceAfter !== balanceBefore;
  const isOverpaid = hasAmount && side === OVERPAID_SIDES[type];
  const outcomeKey = isOverpaid
    ? `transfers.${type}.overpaid`
    : `transfers.remaining.${side}`;

  return (
    <DetailRow
      label={t(hasAmount ? outcomeKey : `parties.sides.${side}`)}
      value={format.money(Math.abs(balanceAfter))}
      color={isOverpaid ? 'warning' : 'text'}
      testID="balance-after"
    />
  );
};

export default BalancePreview;
