// The platform's calendar: a dialog on Android, and an inline calendar in a sheet on iOS.
import DateTimePicker from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Button, Sheet} from '~components';
import useStableCallback from '~hooks/useStableCallback';
import {useTheme} from '~theme';

const DatePicker = ({title, value, minDay, maxDay, onSelect, onDismiss}) => {
  const {t, i18n} = useTranslation();
  const {colors, scheme} = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseISO(value));
  const submitDate = date => onSelect(format(date, 'yyyy-MM-dd'));
  // Android's dialog resets to `value` whenever one of its callbacks changes identity.
  const confirmDialog = useStableCallback((event, date) => submitDate(date));
  const dismissDialog = useStableCallback(onDismiss);
  const commonProps = {
    value: selectedDate,
    minimumDate: parseISO(minDay),
    maximumDate: parseISO(maxDay),
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...commonProps}
        firstDayOfWeek={1}
        onValueChange={confirmDialog}
        onDismiss={dismissDialog}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => submitDate(selectedDate)}
        />
      }>
      <DateTimePicker
        {...commonProps}
        display="inline"
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.selected}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
};

export default DatePicker;
