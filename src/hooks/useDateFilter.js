// The state behind <DateFilterChips>.
import {getPeriod} from '@yolkasa/books/days';
import {useMemo, useState} from 'react';
import useToday from './useToday';

const PRESET_RANGES = {
  today: today => getPeriod('day', today),
  thisWeek: today => getPeriod('week', today),
  thisMonth: today => getPeriod('month', today),
  lastMonth: today => getPeriod('month', today, -1),
  threeMonths: today => ({from: getPeriod('month', today, -2).from}),
  all: () => ({}),
};

/** `initialSelection` is a preset's name or a {from, to}. `preset` is "custom" for the latter. */
const useDateFilter = initialSelection => {
  const today = useToday();
  const [selection, setSelection] = useState(initialSelection);

  return useMemo(() => {
    const isPreset = typeof selection === 'string';
    return {
      preset: isPreset ? selection : 'custom',
      range: isPreset ? PRESET_RANGES[selection](today) : selection,
      setSelection,
    };
  }, [selection, today]);
};

export default useDateFilter;
