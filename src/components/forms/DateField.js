import {getEarlierDay} from '@yolkasa/books/days';
import {MAX_DAY, MIN_DAY} from '@yolkasa/books/limits';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useDevice from '~hooks/useDevice';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import IconButton from '../IconButton';
import {Column, Row} from '../Stack';
import FieldFrame from './FieldFrame';
import {connectField} from './formContext';
import SelectBox from './SelectBox';

/** Returns the device's calendar as an element to render, and the function that opens it. */
export function useDatePicker({
  label,
  value,
  allowsFuture,
  minDay = MIN_DAY,
  onChange,
}) {
  const {DatePicker} = useDevice();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const maxDay = allowsFuture ? MAX_DAY : today;

  const selectDay = day => {
    setIsOpen(false);
    onChange(day);
  };

  return {
    openDatePicker: () => setIsOpen(true),
    datePicker: isOpen && (
      <DatePicker
        title={label}
        value={value ?? today}
        minDay={getEarlierDay(minDay, maxDay)}
        maxDay={maxDay}
        onSelect={selectDay}
        onDismiss={() => setIsOpen(false)}
      />
    ),
  };
}

export const DateInput = ({
  label,
  value,
  error,
  hint,
  fill,
  isOptional,
  disabled,
  containerRef,
  onChange,
  allowsFuture,
  minDay,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {datePicker, openDatePicker} = useDatePicker({
    label,
    value,
    allowsFuture,
    minDay,
    onChange,
  });
  const formatValue = fill ? format.relativeDay : format.dayHeading;

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      fill={fill}
      containerRef={containerRef}>
      <Row>
        <Column fill>
          <SelectBox
            label={label}
            text={value ? formatValue(value) : undefined}
            placeholder={isOptional ? t('common.notSet') : undefined}
            icon={Calendar}
            hasError={Boolean(error)}
            disabled={disabled}
            onPress={openDatePicker}
          />
        </Column>
        {isOptional && Boolean(value) && (
          <IconButton
            icon={X}
            kind="secondary"
            label={t('common.clearField', {label})}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {datePicker}
    </FieldFrame>
  );
};

export const DateField = connectField(DateInput);
