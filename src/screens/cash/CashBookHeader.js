import {useNavigation} from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Column,
  HeaderFigure,
  HeaderStat,
  IconButton,
  Row,
  ScreenHeader,
} from '~components';
import {spacing} from '~theme';

const CashBookHeader = ({cashOnHand, cashBook, range, search}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stats = [
    {name: 'opening', amount: cashBook.opening},
    {name: 'in', amount: cashBook.in, signed: true},
    {name: 'out', amount: -cashBook.out},
    // A period that runs to today closes at the cash on hand, which is already the main figure.
    ...(cashBook.closing === cashOnHand
      ? []
      : [{name: 'closing', amount: cashBook.closing}]),
  ];

  return (
    <ScreenHeader
      title={t('cash.title')}
      search={search}
      actions={
        <IconButton
          icon={Calculator}
          label={t('cash.count.title')}
          onPress={() => navigation.navigate('CashCount')}
        />
      }
      addLabel={t('cash.addEntry')}
      onAdd={() => navigation.navigate('CashEntryForm')}>
      <Row>
        <Column fill>
          <HeaderFigure
            label={t('cash.onHand')}
            amount={cashOnHand}
            color={cashOnHand < 0 ? 'accent' : 'onHeader'}
            testID="cash-on-hand"
          />
        </Column>
        <IconButton
          icon={Share2}
          label={t('common.share')}
          onPress={() => navigation.navigate('CashBookDocument', {range})}
        />
      </Row>
      <Row wrap justify="space-between" style={styles.stats}>
        {stats.map(({name, amount, signed}) => (
          <View key={name} style={stats.length > 3 && styles.halfWidth}>
            <HeaderStat
              label={t(`cash.${name}`)}
              amount={amount}
              signed={signed}
              testID={`cash-${name}`}
            />
          </View>
        ))}
      </Row>
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  stats: {rowGap: spacing.xs},
  halfWidth: {minWidth: '45%'},
});

export default CashBookHeader;
