import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '~components';
import {radii, sizes, spacing, useTheme} from '~theme';

const ScreenLink = ({label, style, onPress}) => {
  const {colors} = useTheme();
  return (
    <Touchable
      style={[styles.link, {backgroundColor: colors.well}, style]}
      onPress={onPress}>
      <Text variant="chip">{label}</Text>
      <Icon icon={ChevronRight} color="text" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
});

export default ScreenLink;
