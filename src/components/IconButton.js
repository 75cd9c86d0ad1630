import {StyleSheet} from 'react-native';
import {radii, sizes, useTheme} from '~theme';
import Touchable from './Touchable';

const KINDS = {
  header: {
    background: 'transparent',
    border: 'headerBorder',
    content: 'onHeader',
    borderRadius: radii.round,
  },
  accent: {
    background: 'accent',
    border: 'accent',
    content: 'onAccent',
    borderRadius: radii.button,
  },
  secondary: {
    background: 'card',
    border: 'border',
    content: 'text',
    borderRadius: radii.button,
  },
  plain: {
    background: 'transparent',
    border: 'transparent',
    content: 'muted',
    borderRadius: radii.round,
  },
};

const IconButton = ({
  icon: Icon,
  label,
  kind = 'header',
  color,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const {background, border, content, borderRadius} = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        {
          borderRadius,
          backgroundColor: colors[background],
          borderColor: colors[border],
        },
        style,
      ]}
      {...props}>
      <Icon size={sizes.icon} color={colors[color ?? content]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
});

export default IconButton;
