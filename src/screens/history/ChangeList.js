// Changes from the change log, newest first, in one card for each day.
import {toDay} from '@yolkasa/books/days';
import {StyleSheet} from 'react-native';
import {CardSegment, List, SectionHeading} from '~components';
import ServerListState from '~components/access/ServerListState';
import useFormat from '~hooks/useFormat';
import {spacing} from '~theme';

const getDay = change => change && toDay(change.changedAt);

const ChangeList = ({changes, renderChange}) => {
  const format = useFormat();
  const {items = []} = changes;

  function renderItem({item, index}) {
    const day = getDay(item);
    const isFirstOfDay = day !== getDay(items[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <SectionHeading
            variant="strong"
            title={format.dayHeading(day)}
            style={[styles.heading, index > 0 && styles.laterHeading]}
          />
        )}
        <CardSegment
          isFirst={isFirstOfDay}
          isLast={day !== getDay(items[index + 1])}>
          {renderChange(item)}
        </CardSegment>
      </>
    );
  }

  return (
    <List
      data={items}
      keyExtractor={change => String(change.revision)}
      renderItem={renderItem}
      ListFooterComponent={<ServerListState list={changes} />}
      // A record's history has no control in it, so a keyboard could not otherwise scroll it.
      tabIndex={0}
      onEndReached={changes.loadMore}
    />
  );
};

const styles = StyleSheet.create({
  heading: {paddingBottom: spacing.sm},
  laterHeading: {paddingTop: spacing.md},
});

export default ChangeList;
