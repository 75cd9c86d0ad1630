import {
  listKnownLocations,
  normalizeLocation,
  suggestLocations,
} from '@yolkasa/books/figures/tripSuggestions';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CARD_PADDING,
  Chip,
  ChipScroller,
  IconButton,
  Row,
  TextField,
} from '~components';
import useBooks from '~hooks/useBooks';
import {spacing, typography} from '~theme';

const RouteFields = ({origin, destination, setValues}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const locations = useMemo(() => listKnownLocations(books), [books]);
  // Not cleared on blur: removing the row would move the next control from under the user's finger.
  const [query, setQuery] = useState(null);
  const suggestions = query?.text
    ? suggestLocations(locations, query.text)
    : [];

  function applySuggestion(location) {
    setValues({[query.name]: location});
    setQuery(null);
  }

  function swapLocations() {
    setValues({origin: destination, destination: origin});
    setQuery(null);
  }

  const renderField = (name, value) => (
    <TextField
      fill
      name={name}
      label={t(`fields.${name}`)}
      autoCapitalize="words"
      autoCorrect={false}
      onValueChange={text => setQuery({name, text})}
      onBlur={() =>
        value && setValues({[name]: normalizeLocation(locations, value)})
      }
    />
  );

  return (
    <>
      <Row align="flex-start" style={styles.route}>
        {renderField('origin', origin)}
        <IconButton
          icon={ArrowLeftRight}
          label={t('trips.swapRoute')}
          kind="plain"
          color="text"
          style={styles.swap}
          onPress={swapLocations}
        />
        {renderField('destination', destination)}
      </Row>
      {suggestions.length > 0 && (
        <ChipScroller inset={CARD_PADDING}>
          {suggestions.map(location => (
            <Chip
              key={location}
              label={location}
              isSelected={location === {origin, destination}[query.name]}
              onPress={() => applySuggestion(location)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  route: {columnGap: 0},
  swap: {
    marginTop: typography.label.lineHeight + 3,
    marginHorizontal: -spacing.xs,
  },
});

export default memo(RouteFields);
