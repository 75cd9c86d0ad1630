import {listActiveRecords} from '@yolkasa/books/figures/directory';
import {shortenTitle} from '@yolkasa/books/text';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, Icon, RECORD_ICONS, Text, Touchable} from '~components';
import useBooks from '~hooks/useBooks';
import {DESTINATION_ICONS} from '~routes/destinations';
import {radii, sizes, spacing, useTheme} from '~theme';

const EXAMPLES = [
  {key: 'trip', icon: RECORD_ICONS.trips},
  {key: 'collection', icon: RECORD_ICONS.collections, needsCustomer: true},
  {key: 'balance', icon: DESTINATION_ICONS.Customers, needsCustomer: true},
  {key: 'cash', icon: DESTINATION_ICONS.Cash},
  {key: 'fuel', icon: RECORD_ICONS.fuel},
];

const ExamplePills = ({onSelect}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const books = useBooks();
  const [customer] = useMemo(
    () => listActiveRecords(books, 'customers'),
    [books],
  );
  const examples = EXAMPLES.filter(
    example => customer || !example.needsCustomer,
  );

  return (
    <Column align="center" gap="sm">
      {examples.map(({key, icon}) => {
        const text = t(`assistant.examples.${key}`, {
          customer: customer && shortenTitle(customer.title),
        });
        return (
          <Touchable
            key={key}
            style={[
              styles.pill,
              {backgroundColor: colors.card, borderColor: colors.border},
            ]}
            onPress={() => onSelect(text)}>
            <Icon icon={icon} />
            <Text variant="chip">{text}</Text>
          </Touchable>
        );
      })}
    </Column>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1,
  },
});

export default ExamplePills;
