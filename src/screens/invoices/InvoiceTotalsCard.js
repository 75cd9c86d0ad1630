import {formatWithholding} from '@yolkasa/books/format';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow} from '~components';
import useFormat from '~hooks/useFormat';

/** `invoice` needs only the rates and the totals, so a draft can use it. `children` follow the rows. */
const InvoiceTotalsCard = ({invoice, children}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Card gap="xs">
      <DetailRow
        label={t('invoices.net')}
        value={format.money(invoice.net)}
        testID="invoice-net"
      />
      <DetailRow
        label={t('invoices.vat', {rate: format.percent(invoice.vatRate)})}
        value={format.money(invoice.vat)}
        testID="invoice-vat"
      />
      <DetailRow
        label={t('invoices.withheld', {
          ratio: formatWithholding(invoice.withholdingNum),
        })}
        value={format.money(-invoice.withheld)}
        testID="invoice-withheld"
      />
      <DetailRow
        label={
          invoice.stopaj > 0
            ? `${t('invoices.stopaj')} ${format.percent(invoice.stopajRate)}`
            : t('invoices.stopaj')
        }
        value={format.money(-invoice.stopaj)}
        testID="invoice-stopaj"
      />
      {children}
    </Card>
  );
};

export default InvoiceTotalsCard;
