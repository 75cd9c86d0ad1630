import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing, useTheme} from '~theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import {Row} from './Stack';
import Text from './Text';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 140;

/** A bottom sheet, shown while it is mounted. With `hasList`, the children scroll themselves. */
const Sheet = ({title, onClose, footer, hasList, children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useEffect(
    () => offset.set(withTiming(0, {duration: SLIDE_DURATION_MS})),
    [offset],
  );

  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <Animated.View
        style={[
          styles.sheet,
          {
            marginTop: top + spacing.xxl,
            paddingBottom: bottom,
            backgroundColor: colors.card,
          },
          slideStyle,
        ]}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="subtitle" role="heading" aria-level={2}>
            {title}
          </Text>
          <IconButton
            icon={X}
            label={t('common.close')}
            kind="plain"
            onPress={onClose}
          />
        </Row>
        {hasList ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: {justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

export default Sheet;
