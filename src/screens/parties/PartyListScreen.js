import {getRecordName} from '@yolkasa/books/figures/directory';
import {
  filterPartySummaries,
  listPartySummaries,
  sumPartySummaries,
} from '@yolkasa/books/figures/partyList';
import {getBalanceSide} from '@yolkasa/books/figures/statement';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ArchivableRow,
  CardList,
  Chip,
  ChipScroller,
  EmptyView,
  HeaderFigure,
  NoMatchesView,
  RECORD_ICONS,
  Screen,
  ScreenHeader,
  Text,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import useSearch from '~hooks/useSearch';
import useToday from '~hooks/useToday';
import {FORM_ROUTES} from '~routes/recordRoutes';

const PartyListScreen = ({partyType, navigation, route}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const today = useToday();
  const openRecord = useOpenRecord();
  const search = useSearch();
  const [chosenView, setView] = useState('name');
  const type = PARTY_RECORD_TYPES[partyType];
  const summaries = useMemo(
    () => listPartySummaries(books, partyType, today),
    [books, partyType, today],
  );
  const {outstanding, overdue: totalOverdue} = sumPartySummaries(summaries);
  const archivedCount = summaries.filter(({party}) => party.archived).length;
  const view =
    chosenView === 'archived' && archivedCount === 0 ? 'name' : chosenView;
  const {matcher} = search;
  const rows = useMemo(
    () => filterPartySummaries(summaries, {view, matcher}),
    [summaries, view, matcher],
  );
  const openForm = () => navigation.navigate(FORM_ROUTES[type]);

  const renderRow = ({party, balance, overdue}) => (
    <ArchivableRow
      type={type}
      record={party}
      icon={RECORD_ICONS[type]}
      tone={overdue > 0 ? 'negative' : 'neutral'}
      title={getRecordName(party)}
      subtitle={
        overdue > 0 &&
        t('parties.overdueAmount', {amount: format.money(overdue)})
      }
      subtitleColor={overdue > 0 ? 'negative' : 'muted'}
      value={format.money(Math.abs(balance))}
      caption={t(`parties.sides.${getBalanceSide(partyType, balance)}`)}
      isPending={books.isPending(type, party.id)}
      onPress={() => openRecord(type, party.id)}
    />
  );

  const viewChips = (
    <ChipScroller>
      <Chip
        icon={ArrowDownAZ}
        label={t('parties.byName')}
        isSelected={view === 'name'}
        onPress={() => setView('name')}
      />
      <Chip
        icon={ArrowDownWideNarrow}
        label={t('parties.byBalance')}
        isSelected={view === 'balance'}
        onPress={() => setView('balance')}
      />
      {archivedCount > 0 && (
        <Chip
          icon={Archive}
          label={`${t('common.archivedFilter')} ${archivedCount}`}
          isSelected={view === 'archived'}
          onPress={() => setView('archived')}
        />
      )}
    </ChipScroller>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(`navigation.${route.name}`)}
        search={search}
        addLabel={t(`parties.${partyType}.new`)}
        onAdd={openForm}>
        <HeaderFigure
          label={t(`parties.${partyType}.outstanding`)}
          amount={outstanding}
          testID="parties-outstanding"
        />
        {totalOverdue > 0 && (
          <Text variant="captionStrong" color="accent">
            {t('parties.overdueAmount', {amount: format.money(totalOverdue)})}
          </Text>
        )}
      </ScreenHeader>
      <CardList
        data={rows}
        keyExtractor={({party}) => party.id}
        renderRow={renderRow}
        header={summaries.length > 0 && viewChips}
        empty={
          matcher ? (
            <NoMatchesView />
          ) : (
            <EmptyView
              icon={RECORD_ICONS[type]}
              title={t(
                `parties.${partyType}.${archivedCount > 0 ? 'allArchived' : 'emptyTitle'}`,
              )}
              message={t(`parties.${partyType}.emptyMessage`)}
              actionLabel={t(`parties.${partyType}.add`)}
              onAction={openForm}
            />
          )
        }
      />
    </Screen>
  );
};

export const CustomerListScreen = props => (
  <PartyListScreen partyType="customer" {...props} />
);
export const DriverListScreen = props => (
  <PartyListScreen partyType="driver" {...props} />
);
export const SupplierListScreen = props => (
  <PartyListScreen partyType="supplier" {...props} />
);
