import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {spacing} from '~theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import useBoxStyle from './useBoxStyle';

/** Looks like an input and opens a picker. */
const SelectBox = ({
  label,
  text,
  placeholder,
  placeholderColor = 'muted',
  icon = ChevronDown,
  hasError,
  disabled,
  style,
  onPress,
}) => {
  const {t} = useTranslation();
  const boxStyle = useBoxStyle({hasError, disabled});
  const displayText = text ?? placeholder ?? t('common.choose');

  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <Touchable
      aria-label={`${label}: ${displayText}`}
      disabled={disabled}
      style={[boxStyle, styles.box, style]}
      onPress={openPicker}>
      <Text
        variant="input"
        color={text ? 'text' : placeholderColor}
        numberOfLines={2}
        style={styles.text}>
        {displayText}
      </Text>
      <Icon icon={icon} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // Tighter than a text input, so that a plate fits on one line of a half-width field.
  box: {gap: 0, paddingRight: spacing.sm},
  text: {flex: 1},
});

export default SelectBox;
