import {StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme} from '~theme';
import Text from './Text';

const Pill = ({label, tone = 'neutral'}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.pill, {backgroundColor: colors[`${tone}Surface`]}]}>
      <Text variant="captionStrong" color={tone === 'neutral' ? 'muted' : tone}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});

export default Pill;
