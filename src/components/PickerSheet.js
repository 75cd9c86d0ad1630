import {FlashList} from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useSearch from '~hooks/useSearch';
import {spacing} from '~theme';
import Button from './Button';
import {SCROLL_ANCHORING} from './List';
import ListRow from './ListRow';
import SearchInput from './SearchInput';
import Sheet from './Sheet';
import Text from './Text';

const ROW_HEIGHT = 57;
const MAX_VISIBLE_ROWS = 7.5;
const MAX_UNSEARCHED_OPTIONS = 11;

/** `options` is [{value, label, detail?, icon?}]. With `onAdd(query)`, the sheet also searches and offers "Add new". */
const PickerSheet = ({title, options, value, onSelect, onAdd, onClose}) => {
  const {t} = useTranslation();
  const {query, setQuery, matcher} = useSearch();
  const matches = matcher
    ? options.filter(option => matcher([option.label, option.detail]))
    : options;
  const hasSearch = options.length > (onAdd ? 0 : MAX_UNSEARCHED_OPTIONS);
  const listHeight =
    Math.min(Math.max(options.length, 1), MAX_VISIBLE_ROWS) * ROW_HEIGHT;

  const renderOption = ({item}) => (
    <ListRow
      role="radio"
      aria-checked={item.value === value}
      icon={item.value === value ? Check : item.icon}
      tone={item.value === value ? 'positive' : 'neutral'}
      title={item.label}
      subtitle={item.detail}
      onPress={() => onSelect(item.value)}
    />
  );

  return (
    <Sheet
      hasList
      title={title}
      onClose={onClose}
      footer={
        onAdd && (
          <Button
            label={t('common.addNew')}
            icon={Plus}
            kind="secondary"
            onPress={() => onAdd(query.trim())}
          />
        )
      }>
      {hasSearch && (
        <View style={styles.search}>
          <SearchInput value={query} onChangeText={setQuery} />
        </View>
      )}
      <View style={[styles.list, {height: listHeight}]}>
        <FlashList
          data={matches}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyExtractor={option => String(option.value)}
          renderItem={renderOption}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <Text color="muted" align="center" style={styles.empty}>
              {t(
                options.length > 0
                  ? 'common.noMatches'
                  : 'common.nothingToChoose',
              )}
            </Text>
          }
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  list: {flexShrink: 1, marginBottom: spacing.md},
  empty: {padding: spacing.lg},
});

export default PickerSheet;
