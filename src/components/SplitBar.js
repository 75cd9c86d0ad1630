import {StyleSheet, View} from 'react-native';
import {radii, useTheme} from '~theme';

/** Shows proportions: `parts` is [{value, color}]. It is decorative, so the same figures must appear as text. */
const SplitBar = ({parts}) => {
  const {colors} = useTheme();
  const visibleParts = parts.filter(part => part.value > 0);
  const largest = Math.max(...visibleParts.map(part => part.value));
  return (
    <View
      aria-hidden
      style={[
        styles.bar,
        visibleParts.length === 0 && {backgroundColor: colors.well},
      ]}>
      {visibleParts.map(({value, color}) => (
        <View
          key={color}
          style={[
            styles.part,
            {flexGrow: value / largest, backgroundColor: colors[color]},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: 6,
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  part: {minWidth: 3},
});

export default SplitBar;
