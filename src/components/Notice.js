import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';
import {radii, sizes, spacing, useTheme} from '~theme';
import Icon from './Icon';
import {Row} from './Stack';
import Text from './Text';
import Touchable from './Touchable';

// Below this width the action moves under the message.
const MIN_CONTENT_WIDTH = 164;

/** An inline message with an optional action. */
const Notice = ({message, tone = 'info', icon, actionLabel, onAction}) => {
  const {colors} = useTheme();
  const isAlertTone = tone === 'negative' || tone === 'warning';
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'negative' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[`${tone}Surface`]}]}>
      <Row style={styles.content}>
        <Icon
          icon={icon ?? (isAlertTone ? TriangleAlert : Info)}
          color={tone}
        />
        <Text variant="label" color={tone} style={styles.message}>
          {message}
        </Text>
      </Row>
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
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  content: {
    flexGrow: 1,
    flexBasis: MIN_CONTENT_WIDTH,
    minHeight: sizes.touchTarget,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: {textDecorationLine: 'underline'},
});

export default Notice;
