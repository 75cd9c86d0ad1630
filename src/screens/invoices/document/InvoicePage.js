import {useTranslation} from 'react-i18next';
import {
  Column,
  DocumentPage,
  DocumentParty,
  DocumentTable,
  DocumentText,
  Row,
} from '~components';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';
import InvoiceSummary from './InvoiceSummary';

const DateRow = ({label, day}) => (
  <Row justify="space-between" gap="lg">
    <DocumentText color="muted">{label}</DocumentText>
    <DocumentText weight="semiBold">{useFormat().numericDay(day)}</DocumentText>
  </Row>
);

/** `pages` holds the table rows of every page. */
const InvoicePage = ({invoice, pages, pageIndex}) => {
  const {t} = useTranslation();
  const stamp = invoice.status === 'void' && t('invoices.document.voidStamp');
  const columns = [
    {label: t('invoices.document.lineNumber')},
    {label: t('documents.description'), isFlexible: true},
    {label: t('invoices.quantity'), align: 'right'},
    {label: t('invoices.unitPrice'), align: 'right'},
    {label: t('fields.amount'), align: 'right'},
  ];

  return (
    <DocumentPage
      issuer={invoice.seller}
      title={t('invoices.document.title')}
      subtitle={joinDetails(invoice.number, stamp)}
      footnote={t('invoices.document.notElectronic')}
      stamp={stamp}
      pageIndex={pageIndex}
      pageCount={pages.length}>
      <Row align="flex-start" gap="xl">
        <DocumentParty label={t('documents.addressee')} party={invoice.buyer} />
        <Column gap="xs">
          <DateRow label={t('invoices.date')} day={invoice.date} />
          <DateRow label={t('fields.dueDate')} day={invoice.dueDate} />
        </Column>
      </Row>
      <DocumentTable columns={columns} rows={pages[pageIndex]} />
      {pageIndex === pages.length - 1 ? (
        <InvoiceSummary invoice={invoice} />
      ) : (
        <DocumentText size={11} color="muted" align="right">
          {t('invoices.document.continued')}
        </DocumentText>
      )}
    </DocumentPage>
  );
};

export default InvoicePage;
