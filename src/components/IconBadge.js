import {StyleSheet, View} from 'react-native';
import {radii, sizes, useTheme} from '~theme';
import Icon from './Icon';

/** `tone` is neutral, positive, negative, warning or info. */
const IconBadge = ({icon, tone = 'neutral', size = sizes.badge}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.badge,
        {width: size, height: size, backgroundColor: colors[`${tone}Surface`]},
      ]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});

export default IconBadge;
