import {useNavigation} from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  Card,
  CARD_PADDING,
  Column,
  Icon,
  IconBadge,
  MoneyFigure,
  RECORD_ICONS,
  Row,
  Text,
  Touchable,
} from '~components';
import useFormat from '~hooks/useFormat';
import {spacing} from '~theme';

const CREDITOR_TYPES = ['driver', 'supplier', 'customer'];

// The least width per character at which a figure stays readable. A longer figure takes a row of its own.
const MIN_CHARACTER_WIDTH = 8;
const MIN_LABEL_LENGTH = 12;

const useMinFigureWidth = amount => {
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  return (
    Math.max(format.money(amount).length, MIN_LABEL_LENGTH) *
    MIN_CHARACTER_WIDTH *
    fontScale
  );
};

function describeReceivables({overdue, debtorCount}, {t, format}) {
  if (overdue > 0) {
    return t('home.overdueAmount', {amount: format.money(overdue)});
  }
  return debtorCount > 0
    ? t('home.partyCounts.customer', {count: debtorCount})
    : t('home.emptyTitles.receivables');
}

const describePayables = ({creditorCounts}, t) =>
  CREDITOR_TYPES.filter(type => creditorCounts[type] > 0)
    .map(type => t(`home.partyCounts.${type}`, {count: creditorCounts[type]}))
    .join(', ') || t('home.emptyTitles.payables');

const BalanceCard = ({
  name,
  icon,
  amount,
  caption,
  captionColor,
  flexBasis,
  onPress,
}) => {
  const {t} = useTranslation();
  return (
    <Touchable style={[styles.flexible, {flexBasis}]} onPress={onPress}>
      <Card style={styles.card}>
        <Row justify="space-between">
          <Text variant="label" color="muted">
            {t(`home.${name}`)}
          </Text>
          <Icon icon={icon} />
        </Row>
        <MoneyFigure
          variant="subtitle"
          amount={amount}
          testID={`home-${name}`}
        />
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      </Card>
    </Touchable>
  );
};

/** `summary` comes from useHomeSummary. */
const BalanceCards = ({summary}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const cardBasis =
    useMinFigureWidth(Math.max(summary.receivables, summary.payables)) +
    2 * CARD_PADDING;
  const cashBasis = useMinFigureWidth(summary.cash);
  return (
    <>
      <Row wrap gap="md" align="stretch" style={styles.pair}>
        <BalanceCard
          name="receivables"
          icon={ArrowDownLeft}
          amount={summary.receivables}
          caption={describeReceivables(summary, {t, format})}
          captionColor={summary.overdue > 0 ? 'negative' : 'muted'}
          flexBasis={cardBasis}
          onPress={() => navigation.navigate('Receivables')}
        />
        <BalanceCard
          name="payables"
          icon={ArrowUpRight}
          amount={summary.payables}
          caption={describePayables(summary, t)}
          captionColor="muted"
          flexBasis={cardBasis}
          onPress={() => navigation.navigate('Payables')}
        />
      </Row>
      <Touchable onPress={() => navigation.navigate('Cash')}>
        <Card style={styles.card}>
          <Row wrap gap="md">
            <IconBadge icon={RECORD_ICONS['cash-entries']} />
            <Text variant="medium">{t('home.cashBalance')}</Text>
            <Column style={[styles.flexible, {flexBasis: cashBasis}]}>
              <MoneyFigure
                variant="subtitle"
                align="right"
                color={summary.cash < 0 ? 'negative' : 'text'}
                amount={summary.cash}
                testID="home-cash"
              />
            </Column>
          </Row>
        </Card>
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  pair: {rowGap: spacing.md},
  flexible: {flexGrow: 1, flexShrink: 1, minWidth: 0},
  card: {flexGrow: 1, gap: 0, paddingVertical: spacing.md},
});

export default BalanceCards;
