import {Text as NativeText, StyleSheet} from 'react-native';
import {MAX_FONT_SCALE, typography, useTheme} from '~theme';

/** `variant` is a key of the typography, and `color` one of the palette. */
const Text = ({variant = 'body', color = 'text', align, style, ...props}) => {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
};

const variantStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([name, style]) => [
      name,
      {...style, flexShrink: 1, minWidth: 0, includeFontPadding: false},
    ]),
  ),
);

export default Text;
