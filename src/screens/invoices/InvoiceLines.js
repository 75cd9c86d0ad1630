import {getLineAmount} from '@yolkasa/books/figures/invoiceTotals';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListRow, RowGroup, SectionHeading, Text} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';
import {splitLineDescription} from './splitLineDescription';

const INITIAL_LINE_COUNT = 5;
const LINE_PAGE_SIZE = 50;

const InvoiceLines = ({lines}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const openRecord = useOpenRecord();
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);

  function renderLine(line, index) {
    // A void invoice's trip may have been deleted since.
    const trip = books.get('trips', line.tripId);
    const {title, details} = splitLineDescription(line);
    const amountText = format.money(getLineAmount(line));
    return (
      <ListRow
        key={index}
        aria-label={trip && joinDetails(line.description, amountText)}
        title={<Text variant="medium">{title}</Text>}
        subtitle={joinDetails(
          ...details,
          line.qty !== 1 &&
            `${format.number(line.qty)} × ${format.money(line.unitPrice)}`,
        )}
        value={amountText}
        hasChevron={Boolean(trip)}
        onPress={trip && (() => openRecord('trips', trip.id))}
      />
    );
  }

  return (
    <>
      <SectionHeading
        title={t('invoices.lines')}
        caption={t('invoices.lineCount', {count: lines.length})}
      />
      <RowGroup>
        {lines.slice(0, visibleCount).map(renderLine)}
        {lines.length > visibleCount && (
          <Button
            compact
            kind="plain"
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount + LINE_PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
};

export default InvoiceLines;
