import {getCashBook} from '@yolkasa/books/figures/cashBook';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountDocumentScreen} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';
import {describeCashEntry} from './CashRow';

const CashBookDocumentScreen = ({route}) => {
  const {range} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const activity = useMemo(() => getCashBook(books, range), [books, range]);

  const layout = useMemo(
    () => ({
      effectField: 'cashEffect',
      isIncreaseFirst: true,
      amountLabels: [t('cash.in'), t('cash.out')],
      formatBalance: format.money,
      describeRow(entry) {
        const {title, subtitle} = describeCashEntry(entry, {books, t, format});
        return joinDetails(title, subtitle);
      },
    }),
    [books, t, format],
  );

  return (
    <AccountDocumentScreen
      title={t('cash.title')}
      name={t('cash.title')}
      range={range}
      activity={activity}
      layout={layout}
    />
  );
};

export default CashBookDocumentScreen;
