// A period's report as images: one summary page, then every vehicle when they do not all fit on it.
import {listVehicleRows} from '@yolkasa/books/figures/periodReport';
import {useTranslation} from 'react-i18next';
import {
  Column,
  DocumentPage,
  DocumentScreen,
  DocumentTable,
  DocumentText,
  paginateRows,
  Row,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import {
  buildCategoryTable,
  buildCustomerTable,
  buildTaxTable,
  buildVehicleColumns,
  buildVehicleRow,
  buildVehicleTable,
} from './documentTables';
import LegendSwatch from './LegendSwatch';
import PeriodChart, {MAX_PERIOD_COUNT} from './PeriodChart';
import usePeriodReport from './usePeriodReport';

const CHART_WIDTH = 400;
const VEHICLES_PER_PAGE = 28;

const Totals = ({report}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Column fill gap="sm">
      {['income', 'expense'].map(kind => (
        <Column key={kind}>
          <Row gap="xs">
            <LegendSwatch kind={kind} />
            <DocumentText color="muted">{t(`common.${kind}`)}</DocumentText>
          </Row>
          <DocumentText size={16} weight="semiBold">
            {format.money(report[kind])}
          </DocumentText>
        </Column>
      ))}
      <Column>
        <DocumentText color="muted">{t('reports.net')}</DocumentText>
        <DocumentText
          size={20}
          weight="bold"
          color={report.net < 0 ? 'negative' : 'text'}>
          {format.money(report.net)}
        </DocumentText>
      </Column>
    </Column>
  );
};

/** The params are {group, day}. */
const ReportDocumentScreen = ({route}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const {group, day} = route.params;
  const {range, report, periods, selectedPeriod} = usePeriodReport({
    group,
    day,
    // The recipient of one period's report must not see the figures of later periods.
    lastChartDay: day,
    periodCount: MAX_PERIOD_COUNT,
  });
  const context = {t, format};
  const vehiclePages =
    report.otherVehicles.count > 0
      ? paginateRows(
          listVehicleRows(books, range).map(row =>
            buildVehicleRow(row.plate, row, context),
          ),
          VEHICLES_PER_PAGE,
        )
      : [];
  const pageCount = 1 + vehiclePages.length;
  const title = t(`reports.documentTitles.${group}`);
  const dates = [...new Set([range.from, range.to])]
    .map(format.numericDay)
    .join(' – ');

  const renderSummary = () => (
    <>
      <Row gap="lg">
        <Totals report={report} />
        <PeriodChart
          group={group}
          periods={periods}
          selectedPeriod={selectedPeriod}
          width={CHART_WIDTH}
        />
      </Row>
      <DocumentTable {...buildVehicleTable(report, context)} />
      <Row gap="lg" align="flex-start">
        <Column fill>
          <DocumentTable {...buildCategoryTable(report, context)} />
        </Column>
        <Column fill gap="lg">
          <DocumentTable {...buildCustomerTable(report, context)} />
          <DocumentTable {...buildTaxTable(report, context)} />
        </Column>
      </Row>
    </>
  );

  const renderPage = pageIndex => (
    <DocumentPage
      issuer={books.get('business')}
      title={title}
      subtitle={dates}
      footnote={t('reports.documentNote')}
      pageIndex={pageIndex}
      pageCount={pageCount}>
      {pageIndex === 0 ? (
        renderSummary()
      ) : (
        <DocumentTable
          columns={buildVehicleColumns(context)}
          rows={vehiclePages[pageIndex - 1]}
        />
      )}
    </DocumentPage>
  );

  return (
    <DocumentScreen
      title={t('reports.shareTitle')}
      name={`${title} ${dates}`}
      pageCount={pageCount}
      renderPage={renderPage}
    />
  );
};

export default ReportDocumentScreen;
