import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '~components';
import {fonts, radii, shadows, sizes, spacing, useTheme} from '~theme';
import {DESTINATION_ICONS} from './destinations';

const FloatingTabBar = ({state, navigation, insets}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          marginBottom: Math.max(insets.bottom, spacing.md),
          backgroundColor: colors.card,
        },
      ]}>
      {state.routes.map(({key, name}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}>
            {isSelected && (
              <View
                style={[styles.marker, {backgroundColor: colors.tabMarker}]}
              />
            )}
            <Icon
              icon={DESTINATION_ICONS[name]}
              color={color}
              size={sizes.icon}
            />
            <Text
              variant="tab"
              color={color}
              maxFontSizeMultiplier={1.15}
              style={isSelected && styles.selectedLabel}>
              {t(`navigation.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  marker: {
    position: 'absolute',
    top: 0,
    width: 36,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  selectedLabel: {fontFamily: fonts.semiBold},
});

export default FloatingTabBar;
