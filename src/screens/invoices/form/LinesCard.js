import {getDraftTrips} from '@yolkasa/books/figures/invoiceDraft';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CheckMark, Icon, ListRow, Notice, RowGroup} from '~components';
import useBooks from '~hooks/useBooks';
import useStableCallback from '~hooks/useStableCallback';
import {sizes} from '~theme';
import TripLine from './TripLine';
import TypedLine from './TypedLine';

// The form is not virtualized, so a long backlog is mounted a page at a time.
const TRIP_PAGE_SIZE = 20;
const MIN_TRIPS_FOR_SELECT_ALL = 3;
const EMPTY_LINE = {description: '', qty: 1, unitPrice: null};

const LinesCard = ({draft, setValues}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const [visibleCount, setVisibleCount] = useState(TRIP_PAGE_SIZE);
  const [addedLineIndex, setAddedLineIndex] = useState(null);
  const {excludedTripIds, typedLines} = draft;
  const {rows, selectedTrips, removedCount} = getDraftTrips(books, draft);
  const isAllSelected = selectedTrips.length === rows.length;
  const isEmpty = rows.length === 0 && typedLines.length === 0;

  const toggleTrip = useStableCallback(tripId =>
    setValues({
      excludedTripIds: excludedTripIds.includes(tripId)
        ? excludedTripIds.filter(id => id !== tripId)
        : [...excludedTripIds, tripId],
    }),
  );

  const toggleAllTrips = () =>
    setValues({
      excludedTripIds: isAllSelected ? rows.map(row => row.trip.id) : [],
    });

  function addLine() {
    setAddedLineIndex(typedLines.length);
    setValues({typedLines: [...typedLines, EMPTY_LINE]});
  }

  const removeLine = useStableCallback(removedIndex =>
    setValues({
      typedLines: typedLines.filter((line, index) => index !== removedIndex),
    }),
  );

  return (
    <>
      {removedCount > 0 && (
        <Notice
          tone="warning"
          message={t('invoices.tripsRemoved', {count: removedCount})}
        />
      )}
      {isEmpty && draft.customerId !== null && (
        <Notice tone="neutral" message={t('invoices.noCompletedTrips')} />
      )}
      <RowGroup>
        {rows.length >= MIN_TRIPS_FOR_SELECT_ALL && (
          <ListRow
            role="checkbox"
            aria-checked={isAllSelected}
            leading={<CheckMark isChecked={isAllSelected} />}
            title={t('invoices.allTrips')}
            subtitle={t('invoices.selectedTrips', {
              selected: selectedTrips.length,
              total: rows.length,
            })}
            onPress={toggleAllTrips}
          />
        )}
        {rows
          .slice(-visibleCount)
          .reverse()
          .map(row => (
            <TripLine
              key={row.trip.id}
              {...row}
              plate={books.get('vehicles', row.trip.vehicleId)?.plate}
              onToggle={toggleTrip}
            />
          ))}
        {rows.length > visibleCount && (
          <ListRow
            leading={<Icon icon={ChevronDown} color="text" size={sizes.icon} />}
            title={t('common.showMore')}
            subtitle={t('invoices.olderTrips', {
              count: rows.length - visibleCount,
            })}
            onPress={() => setVisibleCount(visibleCount + TRIP_PAGE_SIZE)}
          />
        )}
        {typedLines.map((line, index) => (
          <TypedLine
            key={index}
            index={index}
            autoFocus={index === addedLineIndex}
            onRemove={removeLine}
          />
        ))}
        <ListRow
          leading={<Icon icon={Plus} color="text" size={sizes.icon} />}
          title={t('invoices.addLine')}
          onPress={addLine}
        />
      </RowGroup>
    </>
  );
};

export default LinesCard;
