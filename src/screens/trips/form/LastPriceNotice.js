import History from 'lucide-react-native/icons/history';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '~components';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';

const LastPriceNotice = ({trip, isApplied, onApply}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Notice
      tone="neutral"
      icon={History}
      message={joinDetails(
        t('trips.lastPrice', {amount: format.money(trip.freightPrice)}),
        trip.ratePerTonne && `${format.money(trip.ratePerTonne)}/t`,
        format.day(trip.date),
      )}
      actionLabel={isApplied ? undefined : t('trips.useLastPrice')}
      onAction={onApply}
    />
  );
};

export default memo(LastPriceNotice);
