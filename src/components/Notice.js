import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';
import {radii, sizes, spacing, useTheme} from '~theme';
import Icon from './Icon';
import {Row} from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** An inline message with an optional action. */
const Notice = ({message, tone = 'info', icon, actionLabel, onAction}) => {
  const {colors} = useTheme();
  const isProblem = tone === 'negative' || tone === 'warning';
  return (
    <Row
      role={tone === 'negative' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[`${tone}Surface`]}]}>
      <Icon icon={icon ?? (isProblem ? TriangleAlert : Info)} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Touchable style={styles.action} onPress={onAction}>
          <Text
            variant="captionStrong"
            color={tone}
            align="right"
            style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: {textDecorationLine: 'underline'},
});

export default Notice;
