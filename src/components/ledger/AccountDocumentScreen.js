// A statement or the cash book as a paged document: brought forward, the rows oldest first, then the total.
import {sumMovements} from '@yolkasa/books/figures/runningBalance';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import {DocumentPage, DocumentParty} from '../documents/DocumentPage';
import DocumentScreen from '../documents/DocumentScreen';
import DocumentTable from '../documents/DocumentTable';
import {paginateRows} from '../documents/paginateRows';
import {Row} from '../Stack';

const LINES_PER_PAGE = 26;

function buildPages({activity, layout, t, format}) {
  const {effectField, isIncreaseFirst, describeRow, formatBalance} = layout;
  const orderAmounts = ({increases, decreases}) =>
    isIncreaseFirst ? [increases, decreases] : [decreases, increases];

  const formatAmounts = rows =>
    orderAmounts(sumMovements(rows, effectField)).map(amount =>
      amount ? format.money(amount) : '',
    );
  const openingMovements = layout.isOpeningInTotals
    ? [{entry: {[effectField]: activity.opening}}]
    : [];
  const toTableRow = row => ({
    balance: row.balance,
    cells: [
      format.numericDay(row.entry.date),
      describeRow(row.entry),
      ...formatAmounts([row]),
      formatBalance(row.balance),
    ],
  });
  const pages = paginateRows(
    activity.rows.map(toTableRow).reverse(),
    LINES_PER_PAGE,
  );
  const totals = orderAmounts(
    sumMovements([...openingMovements, ...activity.rows], effectField),
  ).map(amount => format.money(amount));
  const totalRow = {
    isEmphasized: true,
    cells: [
      '',
      t('documents.total'),
      ...totals,
      formatBalance(activity.closing),
    ],
  };

  return pages.map((rows, index) => {
    const broughtForward =
      index === 0 ? activity.opening : pages[index - 1].at(-1).balance;
    const openingRow = {
      isEmphasized: true,
      cells: [
        '',
        t('documents.broughtForward'),
        ...formatAmounts(index === 0 ? openingMovements : []),
        formatBalance(broughtForward),
      ],
    };
    return [
      openingRow,
      ...rows,
      ...(index === pages.length - 1 ? [totalRow] : []),
    ];
  });
}

/**
 * `layout` is a memoized {effectField, isIncreaseFirst, amountLabels, describeRow, formatBalance,
 * isOpeningInTotals?, footnote?}.
 * `summary` goes beside `party` on the first page, and `children` above the preview.
 */
const AccountDocumentScreen = ({
  title,
  name,
  party,
  range,
  activity,
  layout,
  summary,
  children,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const business = useBooks().get('business');
  const pages = useMemo(
    () => buildPages({activity, layout, t, format}),
    [activity, layout, t, format],
  );
  const from = range.from ?? activity.rows.at(-1)?.entry.date ?? today;
  const period = [...new Set([from, range.to ?? today])]
    .map(format.numericDay)
    .join(' – ');
  const columns = [
    {label: t('fields.date')},
    {label: t('documents.description'), isFlexible: true},
    ...[...layout.amountLabels, t('documents.balance')].map(label => ({
      label,
      align: 'right',
    })),
  ];

  const renderPage = pageIndex => (
    <DocumentPage
      issuer={business}
      title={title}
      subtitle={period}
      footnote={layout.footnote}
      pageIndex={pageIndex}
      pageCount={pages.length}>
      {party && (
        <Row align="flex-start" gap="xl">
          <DocumentParty label={t('documents.addressee')} party={party} />
          {pageIndex === 0 && summary}
        </Row>
      )}
      <DocumentTable columns={columns} rows={pages[pageIndex]} />
    </DocumentPage>
  );

  return (
    <DocumentScreen
      title={title}
      name={`${name} ${period}`}
      pageCount={pages.length}
      renderPage={renderPage}>
      {children}
    </DocumentScreen>
  );
};

export default AccountDocumentScreen;
