import Check from 'lucide-react-native/icons/check';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, shadows, sizes, spacing, useTheme} from '~theme';
import Icon from './Icon';
import {Row} from './Stack';
import Text from './Text';
import Touchable from './Touchable';

const DURATION_MS = 2500;
const DURATION_WITH_ACTION_MS = 6000;

// Clears the tab bar and the tallest bottom bar.
const BOTTOM_OFFSET = 124;

const Toast = ({toast, onHide}) => {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      onHide,
      toast.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  const runAction = () => {
    onHide();
    toast.onAction();
  };

  return (
    <Row
      role="status"
      style={[
        styles.toast,
        !toast.onAction && styles.passive,
        {bottom: bottom + BOTTOM_OFFSET, backgroundColor: colors.selected},
      ]}>
      <Icon icon={Check} color="onSelected" />
      <Text variant="chip" color="onSelected">
        {toast.message}
      </Text>
      {toast.onAction && (
        <Touchable style={styles.action} onPress={runAction}>
          <Text variant="strong" color="onSelected" style={styles.actionLabel}>
            {toast.actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  passive: {pointerEvents: 'none'},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
  actionLabel: {textDecorationLine: 'underline'},
});

export default Toast;
