import {
  getLineAmount,
  getRoundingDifference,
} from '@yolkasa/books/figures/invoiceTotals';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DocumentScreen, paginateRows, SelectInput} from '~components';
import {MAX_SHARED_PAGES} from '~components/documents/DocumentScreen';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';
import InvoicePage from './InvoicePage';

const LINES_PER_PAGE = 24;
const PAGINATION_OPTIONS = {charactersPerLine: 60, closingLineCount: 9};

function buildPages(invoice, t, format) {
  const rows = invoice.lines.map((line, index) => ({
    cells: [
      String(index + 1),
      // Pagination counts characters, so a pasted line break must not add height.
      line.description.replace(/\s*\n\s*/g, ' '),
      format.number(line.qty),
      format.money(line.unitPrice),
      format.money(getLineAmount(line)),
    ],
  }));
  const difference = getRoundingDifference(invoice);
  if (difference !== 0) {
    const label = t('invoices.document.roundingDifference');
    rows.push({cells: ['', label, '', '', format.money(difference)]});
  }
  return paginateRows(rows, LINES_PER_PAGE, PAGINATION_OPTIONS);
}

/** An invoice cannot be shortened, so one that exceeds MAX_SHARED_PAGES is shared in batches. */
const listBatches = totalPageCount =>
  Array.from(
    {length: Math.ceil(totalPageCount / MAX_SHARED_PAGES)},
    (_, index) => {
      const offset = index * MAX_SHARED_PAGES;
      const pageCount = Math.min(MAX_SHARED_PAGES, totalPageCount - offset);
      const label = `${offset + 1}–${offset + pageCount}`;
      return {value: index, label, offset, pageCount};
    },
  );

const InvoiceDocumentScreen = ({route}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const invoice = useBooks().get('invoices', route.params.id);
  const [batchIndex, setBatchIndex] = useState(0);
  const pages = useMemo(
    () => buildPages(invoice, t, format),
    [invoice, t, format],
  );
  const batches = listBatches(pages.length);
  const {label, offset, pageCount} = batches[batchIndex];
  const hasBatches = batches.length > 1;

  return (
    <DocumentScreen
      title={t('recordTypes.invoices')}
      name={joinDetails(
        invoice.number,
        hasBatches && label,
        invoice.buyer.name,
      )}
      pageCount={pageCount}
      renderPage={index => (
        <InvoicePage
          invoice={invoice}
          pages={pages}
          pageIndex={offset + index}
        />
      )}>
      {hasBatches && (
        <SelectInput
          label={t('invoices.document.pagesToShare')}
          options={batches}
          value={batchIndex}
          onChange={setBatchIndex}
        />
      )}
    </DocumentScreen>
  );
};

export default InvoiceDocumentScreen;
