import {
  getRepeatFields,
  listRecentJobs,
} from '@yolkasa/books/figures/tripSuggestions';
import History from 'lucide-react-native/icons/history';
import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Chip, ChipScroller, Column, RouteLabel, Text} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';

const isSameRoute = (first, second) =>
  first.origin === second.origin && first.destination === second.destination;

const RecentJobs = ({origin, destination, customerId, setValues}) => {
  const format = useFormat();
  const books = useBooks();
  const jobs = useMemo(() => listRecentJobs(books), [books]);

  const renderJob = (trip, index) => {
    const isSelected =
      isSameRoute(trip, {origin, destination}) &&
      trip.customerId === customerId;
    const color = isSelected ? 'onSelected' : 'muted';
    const isRouteShared = jobs.some(
      other => other !== trip && isSameRoute(other, trip),
    );
    const customerTitle =
      isRouteShared && books.get('customers', trip.customerId)?.title;
    return (
      <Chip
        key={trip.id}
        label={joinDetails(format.route(trip), customerTitle)}
        icon={index === 0 ? History : undefined}
        isSelected={isSelected}
        onPress={() => setValues(getRepeatFields(books, trip))}>
        <Column style={styles.label}>
          <RouteLabel
            isSingleLine
            origin={trip.origin}
            destination={trip.destination}
            variant="chip"
            color={color}
          />
          {customerTitle && (
            <Text variant="tab" color={color} numberOfLines={1}>
              {customerTitle}
            </Text>
          )}
        </Column>
      </Chip>
    );
  };

  return jobs.length > 0 && <ChipScroller>{jobs.map(renderJob)}</ChipScroller>;
};

const styles = StyleSheet.create({label: {maxWidth: 200}});

export default memo(RecentJobs);
