// The frame of every screen: <Screen> holds a ScreenHeader, a ScrollBody or a List, and an optional BottomBar.
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, shadows, spacing, useTheme} from '~theme';

export const Screen = ({children}) => {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  return (
    // The keyboard covers the home bar, so its inset is taken back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, {backgroundColor: colors.background}]}>
      {children}
    </KeyboardAvoidingView>
  );
};

export const ScrollBody = ({scrollRef, contentRef, contentStyle, children}) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.grow,
          styles.content,
          {paddingBottom: bottom + spacing.lg},
          contentStyle,
        ]}>
        {children}
      </View>
    </ScrollView>
  );
};

/** Holds the screen's main action under the thumb and above the keyboard. */
export const BottomBar = ({children}) => {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bottomBar,
        {paddingBottom: bottom + spacing.md, backgroundColor: colors.card},
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  grow: {flexGrow: 1},
  content: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  bottomBar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
});
