import {StyleSheet} from 'react-native';
import {Money, Row, SplitBar, Text, Touchable} from '~components';
import {sizes, spacing} from '~theme';

// Below this width the amount moves under the label.
const MIN_LABEL_WIDTH = 104;

/** A label and its amount, then an optional `bar`, {ratio, color}, and `captions` spread under them. */
const ReportRow = ({
  label,
  amount,
  amountColor,
  bar,
  captions = [],
  style,
  ...props
}) => (
  <Touchable style={[styles.row, style]} {...props}>
    <Row wrap justify="flex-end">
      <Text variant="medium" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <Money amount={amount} color={amountColor} />
    </Row>
    {bar && (
      <SplitBar
        parts={[
          {value: bar.ratio, color: bar.color},
          {value: 1 - bar.ratio, color: 'well'},
        ]}
      />
    )}
    {captions.length > 0 && (
      <Row wrap justify="space-between">
        {captions.map(caption => (
          <Text key={caption} variant="caption" color="muted">
            {caption}
          </Text>
        ))}
      </Row>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: {flexGrow: 1, flexBasis: MIN_LABEL_WIDTH},
});

export default ReportRow;
