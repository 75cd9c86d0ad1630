import {StyleSheet} from 'react-native';
import {sizes, useTheme} from '~theme';

/** A lucide icon in a palette colour. */
const Icon = ({icon: Glyph, color = 'muted', size = sizes.smallIcon}) => {
  const {colors} = useTheme();
  return <Glyph size={size} color={colors[color]} style={styles.icon} />;
};

const styles = StyleSheet.create({icon: {flexShrink: 0}});

export default Icon;
