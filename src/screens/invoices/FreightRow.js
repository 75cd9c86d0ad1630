import {useTranslation} from 'react-i18next';
import {ListRow, RouteLabel} from '~components';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';

/** A completed trip with its freight. Other props go to ListRow. */
const FreightRow = ({trip, plate, ...props}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      title={<RouteLabel origin={trip.origin} destination={trip.destination} />}
      subtitle={joinDetails(
        format.day(trip.date),
        plate,
        trip.onAccount && t('invoices.onAccount'),
      )}
      value={format.money(trip.freightPrice)}
      {...props}
    />
  );
};

export default FreightRow;
