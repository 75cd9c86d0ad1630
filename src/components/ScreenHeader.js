import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useIsNarrowLayout from '~hooks/useIsNarrowLayout';
import {radii, sizes, spacing, useTheme} from '~theme';
import IconButton from './IconButton';
import SearchInput from './SearchInput';
import {Column, Row} from './Stack';
import Text from './Text';

function getTitleVariant({length}, isNarrowLayout) {
  if (length > 32) {
    return 'strong';
  }
  return length > 18 || isNarrowLayout ? 'section' : 'title';
}

/** `search` comes from useSearch. Its field replaces `children` while open; `footer` always shows. */
const ScreenHeader = ({
  title,
  subtitle,
  leading,
  search,
  actions,
  addLabel,
  onAdd,
  footer,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const isTab = navigation.getState().type === 'tab';

  return (
    <View
      style={[
        styles.header,
        {paddingTop: top + spacing.md, backgroundColor: colors.header},
      ]}>
      <Row style={styles.titleRow}>
        {!isTab && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            kind="plain"
            color="onHeader"
            style={styles.back}
            onPress={() => navigation.goBack()}
          />
        )}
        {leading}
        <Column fill>
          <Text
            variant={getTitleVariant(title, isNarrowLayout)}
            color="onHeader"
            role="heading"
            numberOfLines={3}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onHeaderMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {search && (
          <IconButton
            icon={search.isOpen ? X : Search}
            label={t(search.isOpen ? 'common.closeSearch' : 'common.search')}
            onPress={search.toggleSearch}
          />
        )}
        {actions}
        {onAdd && (
          <IconButton
            icon={Plus}
            label={addLabel}
            kind="accent"
            onPress={onAdd}
          />
        )}
      </Row>
      {search?.isOpen ? (
        <SearchInput
          autoFocus
          value={search.query}
          onChangeText={search.setQuery}
        />
      ) : (
        children
      )}
      {footer}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  titleRow: {minHeight: sizes.touchTarget},
  back: {marginLeft: -spacing.md, marginRight: -spacing.xs},
});

export default ScreenHeader;
