import {parseTime} from '@yolkasa/books/input/times';
import {useTranslation} from 'react-i18next';
import {connectField, LabeledInput} from '~components';

/** On losing focus, it shows the time that it understood. */
const TimeField = connectField(function TimeInput({error, ...props}) {
  const {t} = useTranslation();
  const {value, onChange} = props;

  function normalizeValue() {
    const time = parseTime(value ?? '');
    if (time && time !== value) {
      onChange(time);
    }
  }

  return (
    <LabeledInput
      label={t('fields.time')}
      placeholder={t('fuel.timePlaceholder')}
      inputMode="decimal"
      error={error && t('fuel.invalidTime')}
      onBlur={normalizeValue}
      {...props}
    />
  );
});

export default TimeField;
