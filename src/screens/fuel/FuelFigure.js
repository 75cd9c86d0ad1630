import {Column, Text} from '~components';

const UNKNOWN_VALUE = '–';

/** A caption over a value, which `formatValue` formats unless it is null. */
const FuelFigure = ({label, value, formatValue, style, testID}) => (
  <Column style={style}>
    <Text variant="caption" color="muted">
      {label}
    </Text>
    <Text
      variant="strong"
      color={value === null ? 'muted' : 'text'}
      testID={testID}>
      {value === null ? UNKNOWN_VALUE : formatValue(value)}
    </Text>
  </Column>
);

export default FuelFigure;
