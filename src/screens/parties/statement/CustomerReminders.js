// What is not yet settled in a customer's balance: trips to invoice, cheques to clear and an overpayment.
import {useNavigation} from '@react-navigation/native';
import {getCheques} from '@yolkasa/books/figures/cheques';
import {getPartyBalance} from '@yolkasa/books/figures/statement';
import {getUninvoicedTrips} from '@yolkasa/books/figures/uninvoicedTrips';
import FileClock from 'lucide-react-native/icons/file-clock';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ListRow,
  METHOD_ICONS,
  RECORD_ICONS,
  RowGroup,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';

const CustomerReminders = ({customerId}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const books = useBooks();
  const uninvoiced = getUninvoicedTrips(books, customerId);
  const held = getCheques(books, {status: 'held', customerId});
  const balance = getPartyBalance(books, 'customer', customerId);

  return (
    <RowGroup>
      {uninvoiced.trips.length > 0 && (
        <ListRow
          icon={FileClock}
          tone="warning"
          title={t('trips.notInvoiced', {count: uninvoiced.trips.length})}
          subtitle={format.money(uninvoiced.total)}
          trailing={
            <Button
              compact
              kind="outline"
              label={t('trips.actions.invoice')}
              onPress={() => navigation.navigate('InvoiceForm', {customerId})}
            />
          }
        />
      )}
      {held.cheques.length > 0 && (
        <ListRow
          hasChevron
          icon={METHOD_ICONS.cheque}
          tone="info"
          title={t('cheques.heldCount', {count: held.cheques.length})}
          subtitle={joinDetails(
            format.money(held.total),
            t('common.dueOn', {date: format.day(held.cheques[0].dueDate)}),
          )}
          onPress={() => navigation.navigate('Cheques', {customerId})}
        />
      )}
      {balance < 0 && (
        <ListRow
          icon={RECORD_ICONS.payments}
          tone="info"
          title={t('parties.overpaid')}
          subtitle={format.money(Math.abs(balance))}
          trailing={
            <Button
              compact
              kind="outline"
              label={t('parties.actions.refund')}
              onPress={() =>
                navigation.navigate('PaymentForm', {
                  prefill: {partyType: 'customer', partyId: customerId},
                })
              }
            />
          }
        />
      )}
    </RowGroup>
  );
};

export default CustomerReminders;
