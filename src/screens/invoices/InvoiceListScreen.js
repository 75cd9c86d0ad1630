import {
  filterInvoices,
  INVOICE_STATES,
} from '@yolkasa/books/figures/invoiceList';
import {getUninvoicedTrips} from '@yolkasa/books/figures/uninvoicedTrips';
import FileClock from 'lucide-react-native/icons/file-clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipScroller,
  EmptyView,
  HeaderStat,
  IconButton,
  List,
  ListRow,
  NoMatchesView,
  Notice,
  RECORD_ICONS,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
} from '~components';
import useBooks from '~hooks/useBooks';
import useDateFilter from '~hooks/useDateFilter';
import useFormat from '~hooks/useFormat';
import useSearch from '~hooks/useSearch';
import useToday from '~hooks/useToday';
import {joinDetails} from '~translations/formatter';
import InvoiceCard from './InvoiceCard';
import InvoiceFilterSheet from './InvoiceFilterSheet';

const InvoiceListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const books = useBooks();
  const search = useSearch();
  const dateFilter = useDateFilter('all');
  const [state, setState] = useState('all');
  const [customerId, setCustomerId] = useState(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const {range} = dateFilter;
  const {matcher} = search;
  const {rows, counts, outstanding, overdue} = useMemo(
    () => filterInvoices(books, {range, customerId, state, matcher, today}),
    [books, range, customerId, state, matcher, today],
  );
  const uninvoiced = useMemo(() => getUninvoicedTrips(books), [books]);
  const hasInvoices = books.list('invoices').length > 0;
  const filterText = joinDetails(
    books.get('customers', customerId)?.title,
    dateFilter.preset !== 'all' && format.dayRange(range),
  );
  const isFiltered = search.isOpen || state !== 'all' || filterText !== '';
  const openForm = () => navigation.navigate('InvoiceForm');

  function clearFilters() {
    setCustomerId(null);
    dateFilter.setSelection('all');
  }

  const listHeader = (
    <>
      {hasInvoices && (
        <ChipScroller>
          {['all', ...INVOICE_STATES].map(name => (
            <Chip
              key={name}
              label={`${t(`invoices.states.${name}`)} ${format.number(counts[name])}`}
              isSelected={state === name}
              onPress={() => setState(name)}
            />
          ))}
        </ChipScroller>
      )}
      {filterText !== '' && (
        <Notice
          icon={SlidersHorizontal}
          message={filterText}
          actionLabel={t('common.clear')}
          onAction={clearFilters}
        />
      )}
      {!isFiltered && uninvoiced.trips.length > 0 && (
        <RowGroup>
          <ListRow
            hasChevron
            icon={FileClock}
            tone="warning"
            title={t('trips.notInvoiced', {count: uninvoiced.trips.length})}
            subtitle={format.money(uninvoiced.total)}
            onPress={() => navigation.navigate('UninvoicedTrips')}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.Invoices')}
        subtitle={t('invoices.count', {count: rows.length})}
        search={search}
        addLabel={t('invoices.new')}
        onAdd={openForm}
        footer={
          hasInvoices && (
            <Row>
              <Row fill wrap gap="xl">
                <HeaderStat
                  label={t('invoices.outstanding')}
                  amount={outstanding}
                  testID="invoices-outstanding"
                />
                <HeaderStat
                  label={t('invoices.states.overdue')}
                  amount={overdue}
                  testID="invoices-overdue"
                />
              </Row>
              <IconButton
                icon={SlidersHorizontal}
                label={t('common.filter')}
                onPress={() => setIsFilterOpen(true)}
              />
            </Row>
          )
        }
      />
      <List
        data={rows}
        keyExtractor={row => row.invoice.id}
        renderItem={({item}) => <InvoiceCard {...item} />}
        header={listHeader}
        empty={
          hasInvoices ? (
            <NoMatchesView />
          ) : (
            <EmptyView
              icon={RECORD_ICONS.invoices}
              title={t('invoices.emptyTitle')}
              message={t('invoices.emptyMessage')}
              actionLabel={t('invoices.new')}
              onAction={openForm}
            />
          )
        }
      />
      {isFilterOpen && (
        <InvoiceFilterSheet
          dateFilter={dateFilter}
          customerId={customerId}
          onCustomerChange={setCustomerId}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
};

export default InvoiceListScreen;
