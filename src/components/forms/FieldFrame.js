import {StyleSheet, View} from 'react-native';
import Text from '../Text';

/** A field's label, control and error or hint. `fill` shares a Row with other fields. */
const FieldFrame = ({label, error, hint, fill, containerRef, children}) => (
  <View
    ref={containerRef}
    collapsable={false}
    style={[styles.field, fill && styles.fill]}>
    {label && (
      <Text variant="label" color="muted">
        {label}
      </Text>
    )}
    {children}
    {error ? (
      <Text variant="caption" color="negative" role="alert">
        {error}
      </Text>
    ) : (
      Boolean(hint) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: 2},
  fill: {flex: 1, minWidth: 0},
});

export default FieldFrame;
