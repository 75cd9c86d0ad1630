// Offers to link the entry to a trip's fuel line, so that one purchase is one cost.
import {listLinkedTrips} from '@yolkasa/books/figures/fuelMatches';
import {useTranslation} from 'react-i18next';
import {
  Card,
  CheckRow,
  ListRow,
  RECORD_ICONS,
  RouteLabel,
  RowGroup,
  Text,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';
import {describeLinePayment} from '../fuelLabels';
import {getLinkKey} from './fuelFormValues';

const TripLinks = ({form: {draft, record, setValues}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const openRecord = useOpenRecord();
  const linkedTrips = record ? listLinkedTrips(books, record.id) : [];

  return (
    <>
      {draft.linkOptions.length > 0 && (
        <Card gap="sm" title={t('fuel.linkTitle')}>
          <Text variant="caption" color="muted">
            {t('fuel.linkHint')}
          </Text>
          {draft.linkOptions.map(option => (
            <CheckRow
              key={getLinkKey(option)}
              label={format.route(option.trip)}
              hint={joinDetails(
                format.day(option.trip.date),
                format.money(option.line.amount),
                describeLinePayment(option.line, {books, t}),
              )}
              isChecked={option === draft.link}
              onChange={isChecked =>
                setValues({linkKey: isChecked ? getLinkKey(option) : null})
              }
            />
          ))}
        </Card>
      )}
      <RowGroup>
        {linkedTrips.map(trip => (
          <ListRow
            key={trip.id}
            hasChevron
            icon={RECORD_ICONS.trips}
            title={
              <RouteLabel origin={trip.origin} destination={trip.destination} />
            }
            subtitle={joinDetails(t('fuel.linkedTrip'), format.day(trip.date))}
            onPress={() => openRecord('trips', trip.id)}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default TripLinks;
