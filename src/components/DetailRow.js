import {StyleSheet} from 'react-native';
import {Row} from './Stack';
import Text from './Text';

/** A label and its value. The value moves to its own line when both do not fit. */
const DetailRow = ({label, value, color, isTotal, testID}) => (
  <Row wrap gap="md">
    <Text
      variant={isTotal ? 'strong' : 'body'}
      color={isTotal ? 'text' : 'muted'}>
      {label}
    </Text>
    <Text
      variant={isTotal ? 'section' : 'strong'}
      color={color}
      align="right"
      style={styles.value}
      testID={testID}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({value: {flexGrow: 1}});

export default DetailRow;
