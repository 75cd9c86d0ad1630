import {getInvoiceSettlement} from '@yolkasa/books/figures/invoiceList';
import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {
  DetailRow,
  Divider,
  HeaderFigure,
  HeaderStat,
  HistoryLink,
  ListRow,
  Notice,
  RECORD_ICONS,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '~components';
import useBooks from '~hooks/useBooks';
import useExistingRecord from '~hooks/useExistingRecord';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import useToday from '~hooks/useToday';
import {joinDetails} from '~translations/formatter';
import InvoiceActions from './InvoiceActions';
import InvoiceLines from './InvoiceLines';
import InvoiceStatePill from './InvoiceStatePill';
import InvoiceTotalsCard from './InvoiceTotalsCard';
import VoidInvoiceButton from './VoidInvoiceButton';

const InvoiceDetail = ({invoice}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const openRecord = useOpenRecord();
  const {state, outstanding, settled, olderDebt, daysOverdue} =
    getInvoiceSettlement(useBooks(), invoice, useToday());
  const isVoid = state === 'void';

  return (
    <Screen>
      <ScreenHeader
        title={t('recordTypes.invoices')}
        subtitle={invoice.number}
        actions={<InvoiceStatePill state={state} />}>
        <HeaderFigure
          label={t('invoices.payable')}
          amount={invoice.payable}
          color={isVoid ? 'onHeaderMuted' : 'onHeader'}
          testID="invoice-payable"
        />
        {!isVoid && (
          <Row wrap gap="xxl">
            <HeaderStat label={t('invoices.settled')} amount={settled} />
            <HeaderStat
              label={t('invoices.outstanding')}
              amount={outstanding}
              testID="invoice-outstanding"
            />
          </Row>
        )}
      </ScreenHeader>
      <ScrollBody>
        {isVoid && (
          <Notice tone="warning" icon={Ban} message={t('invoices.isVoid')} />
        )}
        {state === 'overdue' && (
          <Notice
            tone="negative"
            message={t('common.daysOverdue', {count: daysOverdue})}
          />
        )}
        <RowGroup>
          <ListRow
            hasChevron
            icon={RECORD_ICONS.customers}
            title={invoice.buyer.name}
            subtitle={joinDetails(
              format.fullDay(invoice.date),
              !isVoid && t('common.dueOn', {date: format.day(invoice.dueDate)}),
            )}
            onPress={() => openRecord('customers', invoice.customerId)}
          />
        </RowGroup>
        <InvoiceLines lines={invoice.lines} />
        <InvoiceTotalsCard invoice={invoice}>
          <Divider />
          <DetailRow
            isTotal
            label={t('invoices.payable')}
            value={format.money(invoice.payable)}
          />
        </InvoiceTotalsCard>
        {olderDebt > 0 && (
          <Notice
            tone="neutral"
            message={t('invoices.olderDebt', {amount: format.money(olderDebt)})}
          />
        )}
        {!isVoid && <VoidInvoiceButton invoice={invoice} />}
        <HistoryLink type="invoices" id={invoice.id} />
      </ScrollBody>
      <InvoiceActions invoice={invoice} outstanding={outstanding} />
    </Screen>
  );
};

const InvoiceDetailScreen = ({route}) => {
  const invoice = useExistingRecord('invoices', route.params.id);
  return invoice ? <InvoiceDetail invoice={invoice} /> : <Screen />;
};

export default InvoiceDetailScreen;
