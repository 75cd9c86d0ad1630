import {countDaysBetween} from '@yolkasa/books/days';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Column, Divider, Money, Row, Text, Touchable} from '~components';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import useToday from '~hooks/useToday';
import {spacing} from '~theme';
import {joinDetails} from '~translations/formatter';
import InvoiceStatePill from './InvoiceStatePill';

const InvoiceCard = ({invoice, state, outstanding}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openRecord = useOpenRecord();
  const isOverdue = state === 'overdue';

  return (
    <Touchable
      style={styles.card}
      testID="invoice-card"
      onPress={() => openRecord('invoices', invoice.id)}>
      <Card gap="sm">
        <Column>
          <Text variant="section" numberOfLines={2}>
            {invoice.buyer.name}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(invoice.number, format.day(invoice.date))}
          </Text>
        </Column>
        <Divider />
        <Row wrap justify="space-between">
          <Column>
            <Money
              amount={invoice.payable}
              color={state === 'void' ? 'muted' : 'text'}
            />
            {outstanding > 0 && outstanding < invoice.payable && (
              <Text variant="caption" color="muted">
                {t('invoices.remaining', {amount: format.money(outstanding)})}
              </Text>
            )}
            {outstanding > 0 && (
              <Text variant="caption" color={isOverdue ? 'negative' : 'muted'}>
                {isOverdue
                  ? t('common.daysOverdue', {
                      count: countDaysBetween(invoice.dueDate, today),
                    })
                  : t('common.dueOn', {date: format.day(invoice.dueDate)})}
              </Text>
            )}
          </Column>
          <InvoiceStatePill state={state} />
        </Row>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({card: {marginBottom: spacing.md}});

export default memo(InvoiceCard);
