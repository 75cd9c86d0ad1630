import {StyleSheet, View} from 'react-native';
import {spacing, useTheme} from '~theme';
import {BAR_COLORS} from './PeriodChart';

/** `kind` is "income" or "expense". */
const LegendSwatch = ({kind}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.swatch, {backgroundColor: colors[BAR_COLORS[kind]]}]}
    />
  );
};

const styles = StyleSheet.create({
  swatch: {width: spacing.sm, height: spacing.sm, borderRadius: 2},
});

export default LegendSwatch;
