// The boxes for a mailed code.
import {CODE_LENGTH, normalizeCode} from '@yolkasa/books/accounts';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';
import {connectField, FieldFrame} from '~components';
import {
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '~theme';

const CodeInput = ({
  value,
  error,
  containerRef,
  inputRef,
  onChange,
  onSubmitEditing,
}) => {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();

  // OtpInput keeps its own text.
  useEffect(() => {
    if (value === '') {
      inputRef.current.clear();
    }
  }, [value, inputRef]);

  return (
    <FieldFrame
      label={t('auth.code')}
      error={error}
      containerRef={containerRef}>
      <OtpInput
        ref={inputRef}
        hideStick
        numberOfDigits={CODE_LENGTH}
        focusColor={error ? colors.negative : colors.text}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: {
            ...styles.box,
            borderColor: error ? colors.negative : colors.border,
          },
          filledPinCodeContainerStyle: {backgroundColor: colors.well},
          pinCodeTextStyle: {...styles.digit, color: colors.text},
        }}
        textProps={{maxFontSizeMultiplier: MAX_FONT_SCALE}}
        textInputProps={{
          'aria-label': t('auth.code'),
          autoComplete: 'one-time-code',
          keyboardAppearance: scheme,
          // The library's maxLength would cut a pasted "123 456" before its space is removed.
          maxLength: undefined,
          onChangeText: text => inputRef.current.setValue(normalizeCode(text)),
          onSubmitEditing,
        }}
        onTextChange={onChange}
        onFilled={onSubmitEditing}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  boxes: {gap: spacing.sm},
  box: {flex: 1, height: sizes.button, borderRadius: radii.input},
  digit: {...typography.title, includeFontPadding: false},
});

export default connectField(CodeInput);
