import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {sizes, useTheme} from '~theme';
import Icon from './Icon';
import {Column, Row} from './Stack';
import Text from './Text';
import Touchable from './Touchable';

export const CheckMark = ({isChecked}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.box,
        {
          borderColor: isChecked ? colors.selected : colors.muted,
          backgroundColor: isChecked ? colors.selected : colors.transparent,
        },
      ]}>
      {isChecked && <Icon icon={Check} color="onSelected" />}
    </View>
  );
};

export const CheckRow = ({label, hint, isChecked, onChange, disabled}) => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    disabled={disabled}
    onPress={() => onChange(!isChecked)}>
    <Row gap="md" style={styles.row}>
      <CheckMark isChecked={isChecked} />
      <Column fill>
        <Text variant="medium">{label}</Text>
        {hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Column>
    </Row>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget},
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
  },
});
