// Expenses by category, the top customers and the taxes of a period.
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, SectionHeading, Text} from '~components';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';
import {BAR_COLORS} from './PeriodChart';
import {getCategoryLabel, TAX_FIELDS} from './reportLabels';
import ReportRow from './ReportRow';

const RankingCard = ({title, rows, barColor, getLabel, onOpen, testID}) =>
  rows.length > 0 && (
    <Card title={title} gap="xs">
      {rows.map(row => (
        <ReportRow
          key={row.key}
          testID={testID}
          label={getLabel(row)}
          amount={row.amount}
          bar={{ratio: row.amount / rows[0].amount, color: barColor}}
          onPress={() => onOpen(row.key)}
        />
      ))}
    </Card>
  );

const TaxCard = ({taxes}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const hasInvoices = taxes.invoiceCount > 0;
  return (
    <Card gap="sm" testID="report-taxes">
      <SectionHeading
        title={t('reports.taxes')}
        caption={
          hasInvoices && t('reports.invoiceCount', {count: taxes.invoiceCount})
        }
      />
      {hasInvoices &&
        TAX_FIELDS.map(field => (
          <DetailRow
            key={field}
            label={t(`reports.taxFields.${field}`)}
            value={format.money(taxes[field])}
          />
        ))}
      <Text variant="caption" color="muted">
        {t(hasInvoices ? 'reports.taxesNote' : 'reports.noInvoices')}
      </Text>
    </Card>
  );
};

const BreakdownCards = ({report, range}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  return (
    <>
      <RankingCard
        testID="category-row"
        title={t('reports.expensesByCategory')}
        rows={report.categories}
        barColor={BAR_COLORS.expense}
        getLabel={({key, percent}) =>
          joinDetails(
            getCategoryLabel(key, t),
            percent > 0 && format.percent(percent),
          )
        }
        onOpen={category =>
          navigation.navigate('PeriodEntries', {
            kind: 'expense',
            category,
            ...range,
          })
        }
      />
      <RankingCard
        testID="top-customer-row"
        title={t('reports.topCustomers')}
        rows={report.topCustomers}
        barColor={BAR_COLORS.income}
        getLabel={row => row.title}
        onOpen={id => openRecord('customers', id)}
      />
      <TaxCard taxes={report.taxes} />
    </>
  );
};

export default BreakdownCards;
