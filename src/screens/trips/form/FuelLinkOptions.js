// Offers to link a fuel cost line to a fuel entry, so that one purchase is one cost.
import {linkCostLine} from '@yolkasa/books/figures/fuelMatches';
import {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CheckRow} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useStableCallback from '~hooks/useStableCallback';
import {joinDetails} from '~translations/formatter';

const FuelLinkRow = memo(({entry, isChecked, onToggle}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <CheckRow
      label={t('trips.sameAsFuelEntry')}
      hint={joinDetails(
        format.day(entry.date),
        format.litres(entry.litres),
        format.money(entry.amount),
      )}
      isChecked={isChecked}
      onChange={value => onToggle(entry, value)}
    />
  );
});

const FuelLinkOptions = ({
  line,
  path,
  vehicleId,
  isSaved,
  fuelEntries,
  setValues,
}) => {
  const linkedEntry = useBooks().get('fuel', line.fuelEntryId);
  const [isUserChoice, setIsUserChoice] = useState(
    isSaved || line.amount !== null,
  );
  const isLinkValid =
    linkedEntry !== undefined && linkedEntry.vehicleId === vehicleId;
  const entries =
    isLinkValid && !fuelEntries.includes(linkedEntry)
      ? [linkedEntry, ...fuelEntries]
      : fuelEntries;

  // Until the user chooses, the link follows the entry whose amount matches.
  const automaticId =
    fuelEntries.find(entry => entry.amount === line.amount)?.id ?? null;
  const chosenId = isLinkValid ? line.fuelEntryId : null;
  const expectedId = isUserChoice ? chosenId : automaticId;

  useEffect(() => {
    if (expectedId !== line.fuelEntryId) {
      setValues({[`${path}.fuelEntryId`]: expectedId});
    }
  }, [expectedId, line.fuelEntryId, path, setValues]);

  const toggleLink = useStableCallback((entry, isChecked) => {
    setIsUserChoice(true);
    setValues({
      [path]: isChecked
        ? linkCostLine(line, entry)
        : {...line, fuelEntryId: null},
    });
  });

  return entries.map(entry => (
    <FuelLinkRow
      key={entry.id}
      entry={entry}
      isChecked={entry.id === line.fuelEntryId}
      onToggle={toggleLink}
    />
  ));
};

export default FuelLinkOptions;
