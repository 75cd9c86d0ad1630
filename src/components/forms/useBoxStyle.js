import {StyleSheet} from 'react-native';
import {radii, sizes, spacing, useTheme} from '~theme';

/** The outlined box shared by text inputs and pickers. */
const useBoxStyle = ({hasError, isFocused, disabled}) => {
  const {colors} = useTheme();
  const idleBorder = isFocused ? colors.text : colors.border;
  return [
    styles.box,
    {
      borderColor: hasError ? colors.negative : idleBorder,
      backgroundColor: disabled ? colors.well : colors.card,
    },
  ];
};

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});

export default useBoxStyle;
