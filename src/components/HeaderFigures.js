// The figures inside a ScreenHeader.
import {StyleSheet, View} from 'react-native';
import {sizes} from '~theme';
import {Money, MoneyFigure} from './Money';
import Text from './Text';
import Touchable from './Touchable';

export const HeaderFigure = ({label, amount, color = 'onHeader', testID}) => (
  <View>
    <Text variant="caption" color="onHeaderMuted">
      {label}
    </Text>
    <MoneyFigure amount={amount} color={color} testID={testID} />
  </View>
);

export const HeaderStat = ({label, amount, signed, onPress, testID}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={onPress && styles.touchable} onPress={onPress}>
      <Text variant="caption" color="onHeaderMuted">
        {label}
      </Text>
      <Money amount={amount} signed={signed} color="onHeader" testID={testID} />
    </Container>
  );
};

const styles = StyleSheet.create({
  touchable: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
});
