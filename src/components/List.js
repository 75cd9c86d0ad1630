// The virtualized body of a screen.
import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '~theme';
import {CardSegment} from './Card';

// By default FlashList keeps the visible rows in place, which would hide a new row above them.
const SCROLL_ANCHORING = {disabled: true};

/** `header` scrolls with the rows, and `empty` shows when there are none. */
export const List = ({header, empty, ...props}) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <FlashList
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
