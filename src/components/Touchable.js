import {Pressable, StyleSheet} from 'react-native';

/** A button that dims while pressed. */
const Touchable = ({style, disabled, ...props}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});

export default Touchable;
