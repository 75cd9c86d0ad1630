import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '~components';
import {radii, sizes, spacing, useTheme} from '~theme';

/** A button with its label under a square icon. */
const IconTile = ({icon, label, isMain, style, onPress}) => {
  const {colors} = useTheme();
  return (
    <Touchable style={[styles.button, style]} onPress={onPress}>
      <View
        style={[
          styles.square,
          {backgroundColor: isMain ? colors.accent : colors.well},
        ]}>
        <Icon
          icon={icon}
          color={isMain ? 'onAccent' : 'text'}
          size={sizes.icon}
        />
      </View>
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {minWidth: sizes.touchTarget, alignItems: 'center', gap: spacing.xs},
  square: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});

export default IconTile;
