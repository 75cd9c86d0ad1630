// The parties behind Home's receivables and payables.
import {getRecordName} from '@yolkasa/books/figures/directory';
import {
  getOverdueReceivables,
  getPayables,
  getReceivables,
} from '@yolkasa/books/figures/openBalances';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  EmptyView,
  HeaderFigure,
  ListRow,
  RECORD_ICONS,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import useToday from '~hooks/useToday';

const BALANCE_GETTERS = {
  receivables: getReceivables,
  overdue: getOverdueReceivables,
  payables: getPayables,
};

function describeRow({partyType, balance, overdue}, {view, t, format}) {
  if (view === 'payables') {
    return {subtitle: t(`home.creditorTypes.${partyType}`)};
  }
  if (view === 'overdue') {
    return {
      subtitle: t('home.totalBalance', {amount: format.money(balance)}),
      valueColor: 'negative',
    };
  }
  return overdue > 0
    ? {
        subtitle: t('home.overdueAmount', {amount: format.money(overdue)}),
        subtitleColor: 'negative',
      }
    : {subtitle: t('home.notDueYet')};
}

const OpenBalancesScreen = ({title, view, filter}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const today = useToday();
  const openRecord = useOpenRecord();
  const {rows, total} = useMemo(
    () => BALANCE_GETTERS[view](books, today),
    [view, books, today],
  );

  const renderRow = row => {
    const recordType = PARTY_RECORD_TYPES[row.partyType];
    return (
      <ListRow
        testID="open-balance-row"
        icon={RECORD_ICONS[recordType]}
        title={getRecordName(row.party)}
        value={format.money(row.amount)}
        onPress={() => openRecord(recordType, row.party.id)}
        {...describeRow(row, {view, t, format})}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={t('home.accountCount', {count: rows.length})}>
        <HeaderFigure
          label={t(`home.totals.${view}`)}
          amount={total}
          testID="open-balance-total"
        />
      </ScreenHeader>
      <CardList
        data={rows}
        keyExtractor={({partyType, party}) => `${partyType}/${party.id}`}
        renderRow={renderRow}
        header={filter}
        empty={
          <EmptyView
            icon={CircleCheck}
            tone="positive"
            title={t(`home.emptyTitles.${view}`)}
            message={t(`home.emptyMessages.${view}`)}
          />
        }
      />
    </Screen>
  );
};

/** The optional `view` param is "receivables" or "overdue". */
export const ReceivablesScreen = ({route}) => {
  const {t} = useTranslation();
  const [view, setView] = useState(route.params?.view ?? 'receivables');
  return (
    <OpenBalancesScreen
      title={t('home.receivables')}
      view={view}
      filter={
        <SegmentedControl
          label={t('common.filter')}
          options={[
            {value: 'receivables', label: t('dates.all')},
            {value: 'overdue', label: t('home.overdue')},
          ]}
          value={view}
          onChange={setView}
        />
      }
    />
  );
};

export const PayablesScreen = () => {
  const {t} = useTranslation();
  return <OpenBalancesScreen title={t('home.payables')} view="payables" />;
};
