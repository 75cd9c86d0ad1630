import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card, CARD_PADDING, SectionHeading} from '~components';
import {DESTINATION_ICONS} from '~routes/destinations';
import {MAX_FONT_SCALE, spacing} from '~theme';
import IconTile from './IconTile';

const LIST_ROUTES = [
  'Trips',
  'Customers',
  'Invoices',
  'Cheques',
  'Vehicles',
  'Fuel',
  'Drivers',
  'Suppliers',
  'Expenses',
  'Cash',
  'Reports',
];

// Fits the longest label, "Tedarikçiler", at the default text size.
const MIN_COLUMN_WIDTH = 80;

const ListLinks = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const gridWidth = width - 2 * (spacing.lg + CARD_PADDING);
  const columnCount = Math.floor(
    gridWidth / (MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE)),
  );

  return (
    <>
      <SectionHeading title={t('home.allLists')} />
      <Card style={styles.grid} testID="home-links">
        {LIST_ROUTES.map(route => (
          <IconTile
            key={route}
            icon={DESTINATION_ICONS[route]}
            label={t(`navigation.${route}`)}
            style={{width: `${Math.floor(100 / columnCount)}%`}}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, rowGap: spacing.lg},
});

export default memo(ListLinks);
