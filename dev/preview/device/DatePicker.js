// Stands in for the phone's calendar.
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import Calendar from 'react-calendar';
import {useTranslation} from 'react-i18next';
import {Sheet} from '~components';
import {useTheme} from '~theme';

const LOCALES = {en: 'en-GB', tr: 'tr-TR'};

const DatePicker = ({title, value, minDay, maxDay, onSelect, onDismiss}) => {
  const {i18n} = useTranslation();
  const {colors} = useTheme();
  return (
    <Sheet title={title} onClose={onDismiss}>
      <div
        style={{
          color: colors.text,
          '--muted': colors.muted,
          '--selected': colors.selected,
          '--on-selected': colors.onSelected,
        }}>
        <Calendar
          locale={LOCALES[i18n.language]}
          minDetail="decade"
          showNeighboringMonth={false}
          prev2Label={null}
          next2Label={null}
          value={parseISO(value)}
          minDate={parseISO(minDay)}
          maxDate={parseISO(maxDay)}
          onChange={date => onSelect(format(date, 'yyyy-MM-dd'))}
        />
      </div>
    </Sheet>
  );
};

export default DatePicker;
