// The virtualized body of a screen.
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '~theme';
import {CardSegment} from './Card';

// By default FlashList keeps the visible rows in place, which would hide a new row above them.
export const SCROLL_ANCHORING = {disabled: true};

// Rows are mounted for twice this many points beyond the screen. It is FlashList's default on phones.
const DRAW_DISTANCE = 250;

// FlashList computes a layout for every item that it is given, so it gets more only as the user scrolls to them.
const INITIAL_ITEM_LIMIT = 200;
const ITEM_LIMIT_GROWTH = 4;
const PRELOADED_SCREEN_COUNT = 2;

/** `header` scrolls with the rows, and `empty` shows when there are none. */
export const List = ({data, header, empty, onEndReached, ...props}) => {
  const {bottom} = useSafeAreaInsets();
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_LIMIT);
  const items = useMemo(() => data.slice(0, itemLimit), [data, itemLimit]);

  function handleEndReached() {
    if (itemLimit < data.length) {
      setItemLimit(itemLimit * ITEM_LIMIT_GROWTH);
    } else {
      onEndReached?.();
    }
  }

  return (
    <FlashList
      data={items}
      drawDistance={DRAW_DISTANCE}
      onEndReached={handleEndReached}
      onEndReachedThreshold={PRELOADED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{
        paddingTop: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingBottom: bottom + spacing.lg,
      }}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={empty}
      {...props}
    />
  );
};

/** A List whose rows form one card. `renderRow` takes an item. */
export const CardList = ({data, renderRow, ...props}) => (
  <List
    data={data}
    renderItem={({item, index}) => (
      <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
        {renderRow(item)}
      </CardSegment>
    )}
    {...props}
  />
);

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
