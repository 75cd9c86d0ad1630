import {getEarlierDay, getPeriod} from '@yolkasa/books/days';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import Button from './Button';
import {Chip, ChipScroller} from './Chip';
import {DateInput} from './forms/DateField';
import Sheet from './Sheet';

const DateRangeSheet = ({range, onApply, onClose}) => {
  const {t} = useTranslation();
  const today = useToday();
  const [{from, to}, setRange] = useState({
    from: range.from ?? getPeriod('month', today).from,
    to: range.to ?? today,
  });

  return (
    <Sheet
      title={t('dates.chooseDates')}
      onClose={onClose}
      footer={
        <Button label={t('common.apply')} onPress={() => onApply({from, to})} />
      }>
      <DateInput
        allowsFuture
        label={t('dates.startDate')}
        value={from}
        onChange={day => setRange({from: day, to: to < day ? day : to})}
      />
      <DateInput
        allowsFuture
        label={t('dates.endDate')}
        value={to}
        onChange={day => setRange({from: getEarlierDay(from, day), to: day})}
      />
    </Sheet>
  );
};

/** `filter` comes from useDateFilter, and `presets` names the chips before "Dates". */
const DateFilterChips = ({filter, presets}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = filter.preset === 'custom';

  const applyRange = range => {
    filter.setSelection(range);
    setIsSheetOpen(false);
  };

  const datesChip = (
    <Chip
      icon={Calendar}
      label={isCustom ? format.dayRange(filter.range) : t('dates.custom')}
      isSelected={isCustom}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <ChipScroller key={String(isCustom)}>
        {isCustom && datesChip}
        {presets.map(preset => (
          <Chip
            key={preset}
            label={t(`dates.${preset}`)}
            isSelected={filter.preset === preset}
            onPress={() => filter.setSelection(preset)}
          />
        ))}
        {!isCustom && datesChip}
      </ChipScroller>
      {isSheetOpen && (
        <DateRangeSheet
          range={filter.range}
          onApply={applyRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default DateFilterChips;
