import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';
import {Chip} from './Chip';

/** One choice among a few `options`: [{value, label, icon?}]. They fill the width and wrap when they must. */
const SegmentedControl = ({label, options, value, onChange, disabled}) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        label={option.label}
        icon={option.icon}
        isSelected={option.value === value}
        disabled={disabled}
        style={styles.option}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm},
});

export default SegmentedControl;
