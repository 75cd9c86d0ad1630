// Amounts never wrap and are never truncated.
import {formatMoneyParts} from '@yolkasa/books/format';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import useFormat from '~hooks/useFormat';
import {MAX_FONT_SCALE, typography} from '~theme';
import Text from './Text';

const KURUS_SCALE = 0.62;

// A generous average glyph width of an amount in Poppins Bold.
const CHARACTER_WIDTH_EM = 0.68;

export const Money = ({amount, signed, variant = 'strong', ...props}) => {
  const format = useFormat();
  return (
    <Text variant={variant} style={styles.amount} {...props}>
      {format.money(amount, {signed})}
    </Text>
  );
};

/** A large amount with smaller kuruş. It takes its parent's width and shrinks to fit it. */
export const MoneyFigure = ({
  amount,
  variant = 'hero',
  color,
  align,
  testID,
}) => {
  const {i18n} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const {lira, kurus} = formatMoneyParts(amount, i18n.language);
  const widthEm =
    (lira.length + kurus.length * KURUS_SCALE) *
    CHARACTER_WIDTH_EM *
    Math.min(fontScale, MAX_FONT_SCALE);
  const fontSize = Math.min(typography[variant].fontSize, width / widthEm);

  return (
    <View
      style={styles.figure}
      onLayout={({nativeEvent}) =>
        setWidth(nativeEvent.layout.width || Infinity)
      }>
      <Text
        variant={variant}
        color={color}
        align={align}
        style={{fontSize}}
        testID={testID}>
        {lira}
        <Text
          variant={variant}
          color={color}
          style={{fontSize: fontSize * KURUS_SCALE}}>
          {kurus}
        </Text>
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  amount: {flexShrink: 0},
  figure: {alignSelf: 'stretch'},
});
