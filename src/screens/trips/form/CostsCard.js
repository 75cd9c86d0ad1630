import {listLinkableFuelEntries} from '@yolkasa/books/figures/fuelMatches';
import {MAX_COST_LINES} from '@yolkasa/books/limits';
import {COST_KINDS} from '@yolkasa/books/records/tripCosts';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Card, Chip, Icon, Row, SectionHeading, Text} from '~components';
import useBooks from '~hooks/useBooks';
import useStableCallback from '~hooks/useStableCallback';
import {spacing} from '~theme';
import CostLine from './CostLine';

const EMPTY_LINE = {
  amount: null,
  note: null,
  paidBy: null,
  date: null,
  driverId: null,
  fuelEntryId: null,
};

const CostsHeading = memo(({isFull, onAdd}) => {
  const {t} = useTranslation();
  return (
    <SectionHeading title={t('fields.costs')}>
      <Row wrap gap="xs" style={styles.addButtons}>
        {COST_KINDS.map(kind => (
          <Chip
            key={kind}
            label={t(`trips.addCost.${kind}`)}
            disabled={isFull}
            style={styles.addButton}
            onPress={() => onAdd(kind)}>
            <Icon icon={Plus} size={12} />
            <Text variant="label" color="muted">
              {t(`trips.costKindsShort.${kind}`)}
            </Text>
          </Chip>
        ))}
      </Row>
    </SectionHeading>
  );
});

const CostsCard = ({costs, vehicleId, date, savedTrip, setValues}) => {
  const books = useBooks();
  const [addedLineId, setAddedLineId] = useState(null);
  const tripId = savedTrip?.id;
  const fuelEntries = useMemo(
    () => listLinkableFuelEntries(books, {vehicleId, date, tripId}),
    [books, vehicleId, date, tripId],
  );

  const addLine = useStableCallback(kind => {
    const id = createUuid();
    setAddedLineId(id);
    setValues({costs: [...costs, {...EMPTY_LINE, id, kind}]});
  });

  const removeLine = useStableCallback(id =>
    setValues({costs: costs.filter(line => line.id !== id)}),
  );

  const listFuelEntriesFor = line =>
    fuelEntries.filter(
      entry =>
        !costs.some(other => other !== line && other.fuelEntryId === entry.id),
    );

  return (
    <Card gap="sm">
      <CostsHeading isFull={costs.length >= MAX_COST_LINES} onAdd={addLine} />
      {costs.map((line, index) => (
        <CostLine
          key={line.id}
          line={line}
          path={`costs.${index}`}
          vehicleId={vehicleId}
          tripDate={date}
          autoFocus={line.id === addedLineId}
          isSaved={Boolean(
            savedTrip?.costs.some(other => other.id === line.id),
          )}
          fuelEntries={
            line.kind === 'fuel' ? listFuelEntriesFor(line) : undefined
          }
          setValues={setValues}
          onRemove={removeLine}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  addButtons: {flexGrow: 1, flexShrink: 1, rowGap: spacing.xs},
  addButton: {flexGrow: 1, gap: 2, paddingHorizontal: spacing.xs},
});

export default memo(CostsCard);
