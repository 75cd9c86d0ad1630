// Flex containers whose `gap` is a key of the theme's spacing.
import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';

export const Column = ({gap, fill, align, style, ...props}) => (
  <View
    style={[fill && styles.fill, {gap: spacing[gap], alignItems: align}, style]}
    {...props}
  />
);

export const Row = ({
  gap = 'sm',
  fill,
  align = 'center',
  justify,
  wrap,
  style,
  ...props
}) => (
  <View
    style={[
      styles.row,
      fill && styles.fill,
      wrap && styles.wrap,
      {columnGap: spacing[gap], alignItems: align, justifyContent: justify},
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1, minWidth: 0},
});
