import {ScrollView, StyleSheet} from 'react-native';
import {radii, sizes, spacing, useTheme} from '~theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A radio button when `isSelected` is given, and a plain button otherwise. `children` replace the label's text. */
export const Chip = ({label, icon, isSelected, style, children, ...props}) => {
  const {colors} = useTheme();
  const color = isSelected ? 'onSelected' : 'muted';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={[
        styles.chip,
        {backgroundColor: isSelected ? colors.selected : colors.well},
        style,
      ]}
      {...props}>
      {icon && <Icon icon={icon} color={color} />}
      {children ?? (
        <Text variant="chip" color={color} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
};

/** Chips that scroll sideways, through the `inset` of their container to its edges. */
export const ChipScroller = ({inset = spacing.lg, children}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="always"
    style={[styles.scroller, {marginHorizontal: -inset}]}
    contentContainerStyle={[
      styles.scrollerContent,
      {paddingHorizontal: inset},
    ]}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  scroller: {flexGrow: 0, flexShrink: 0},
  scrollerContent: {gap: spacing.sm},
});
