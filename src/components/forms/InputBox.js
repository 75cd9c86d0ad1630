import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {MAX_FONT_SCALE, sizes, spacing, typography, useTheme} from '~theme';
import useBoxStyle from './useBoxStyle';

const InputBox = ({
  inputRef,
  hasError,
  disabled,
  leading,
  trailing,
  align,
  variant = 'input',
  onFocus,
  onBlur,
  ...props
}) => {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useBoxStyle({hasError, isFocused, disabled});
  const {fontFamily, fontSize} = typography[variant];

  const handleFocus = () => {
    setIsFocused(true);
    onFocus?.();
  };
  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View style={boxStyle}>
      {leading}
      <TextInput
        ref={disabled ? undefined : inputRef}
        readOnly={disabled}
        // iOS labels the button above a number pad in English otherwise.
        inputAccessoryViewButtonLabel={t('common.next')}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          {fontFamily, fontSize, color: colors.text, textAlign: align},
        ]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...props}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    includeFontPadding: false,
  },
  multiline: {minHeight: 72, paddingVertical: spacing.md, verticalAlign: 'top'},
});

export default InputBox;
