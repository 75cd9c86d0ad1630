import {addMonths} from '@yolkasa/books/days';
import Calendar from 'lucide-react-native/icons/calendar';
import {connectField, SelectInput} from '~components';
import useFormat from '~hooks/useFormat';

const OPTION_COUNT = 36;

/** Picks a YYYY-MM month, counting back from `latestMonth`. */
const MonthField = connectField(function MonthInput({latestMonth, ...props}) {
  const format = useFormat();
  const formatMonth = month => format.dayPattern(month, 'LLLL yyyy');
  const listOptions = () =>
    Array.from({length: OPTION_COUNT}, (_, index) => {
      const value = addMonths(latestMonth, -index);
      return {value, label: formatMonth(value), icon: Calendar};
    });

  return (
    <SelectInput
      text={formatMonth(props.value)}
      options={listOptions}
      {...props}
    />
  );
});

export default MonthField;
