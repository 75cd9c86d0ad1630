// The ledger entries behind a period's income or expense.
import {getPeriodEntries} from '@yolkasa/books/figures/periodEntries';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  describeEntry,
  EmptyView,
  HeaderFigure,
  ListRow,
  RECORD_ICONS,
  Screen,
  ScreenHeader,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {FORM_ROUTES} from '~routes/recordRoutes';
import {joinDetails} from '~translations/formatter';
import {getCategoryLabel} from './reportLabels';

const KIND_OPTIONS = {
  income: {tone: 'positive', addedType: 'trips'},
  expense: {tone: 'negative', addedType: 'expenses'},
};

/** The params are {kind, from, to, category?}, where `kind` is "income" or "expense". */
const PeriodEntriesScreen = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const openRecord = useOpenRecord();
  const {entries, total} = useMemo(
    () => getPeriodEntries(books, params),
    [books, params],
  );
  const {kind, category} = params;
  const {tone, addedType} = KIND_OPTIONS[kind];

  const renderRow = entry => {
    const {icon, label, partyName, plate, note} = describeEntry(entry, {
      books,
      t,
      format,
    });
    return (
      <ListRow
        testID="period-entry-row"
        icon={icon}
        tone={tone}
        title={label}
        subtitle={joinDetails(format.day(entry.date), partyName, note)}
        value={format.money(entry.amount)}
        caption={plate}
        isPending={books.isPending(entry.recordType, entry.sourceId)}
        onPress={() => openRecord(entry.recordType, entry.sourceId)}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title={category ? getCategoryLabel(category, t) : t(`common.${kind}`)}
        subtitle={format.dayRange(params)}>
        <HeaderFigure
          label={t('reports.entryTotal', {count: entries.length})}
          amount={total}
          testID="period-entry-total"
        />
      </ScreenHeader>
      <CardList
        data={entries}
        keyExtractor={({recordType, sourceId, position}) =>
          `${recordType}/${sourceId}/${position}`
        }
        renderRow={renderRow}
        empty={
          <EmptyView
            icon={RECORD_ICONS[addedType]}
            title={t(`reports.noEntries.${kind}.title`)}
            message={t(`reports.noEntries.${kind}.message`)}
            actionLabel={t(`reports.noEntries.${kind}.action`)}
            onAction={() => navigation.navigate(FORM_ROUTES[addedType])}
          />
        }
      />
    </Screen>
  );
};

export default PeriodEntriesScreen;
