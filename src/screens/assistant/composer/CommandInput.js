import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '~theme';

const CommandInput = props => {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  return (
    <TextInput
      aria-label={t('assistant.inputLabel')}
      enterKeyHint="send"
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      style={[styles.input, {color: colors.text, backgroundColor: colors.well}]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
    borderRadius: radii.round,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
  },
});

export default CommandInput;
