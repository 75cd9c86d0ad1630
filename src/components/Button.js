import {ActivityIndicator, StyleSheet} from 'react-native';
import useIsNarrowLayout from '~hooks/useIsNarrowLayout';
import {radii, sizes, spacing, useTheme} from '~theme';
import Text from './Text';
import Touchable from './Touchable';

const KINDS = {
  primary: {background: 'accent', border: 'accent', content: 'onAccent'},
  secondary: {background: 'card', border: 'border', content: 'text'},
  outline: {background: 'transparent', border: 'text', content: 'text'},
  danger: {
    background: 'negativeSurface',
    border: 'negativeSurface',
    content: 'negative',
  },
  plain: {background: 'transparent', border: 'transparent', content: 'text'},
};

/** `flex` is the button's share of a row's spare width. */
const Button = ({
  label,
  icon: Icon,
  kind = 'primary',
  compact,
  flex,
  isLoading,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const {background, border, content} = KINDS[kind];
  const isIconHidden = useIsNarrowLayout() && Boolean(flex || compact);
  return (
    <Touchable
      aria-busy={isLoading}
      style={[
        styles.button,
        compact && styles.compact,
        flex && {flexGrow: flex, flexShrink: flex},
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {Icon && !isLoading && !isIconHidden && (
        <Icon
          size={compact ? sizes.smallIcon : sizes.icon}
          color={colors[content]}
          style={styles.icon}
        />
      )}
      <Text
        variant={compact ? 'strong' : 'button'}
        color={content}
        align="center">
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: {minHeight: sizes.touchTarget},
  icon: {flexShrink: 0},
});

export default Button;
