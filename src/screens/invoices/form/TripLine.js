import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {CheckMark} from '~components';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';
import FreightRow from '../FreightRow';

const TripLine = ({
  trip,
  plate,
  isSelected,
  isNew,
  previousPrice,
  onToggle,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <FreightRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<CheckMark isChecked={isSelected} />}
      trip={trip}
      plate={plate}
      valueColor={isSelected ? 'text' : 'muted'}
      caption={joinDetails(
        isNew && t('invoices.newTrip'),
        previousPrice &&
          t('invoices.previousPrice', {amount: format.money(previousPrice)}),
      )}
      captionColor="warning"
      onPress={() => onToggle(trip.id)}
    />
  );
};

export default memo(TripLine);
