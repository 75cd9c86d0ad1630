// Numeric inputs. The value is a number, null when empty, or the typed text when it cannot be parsed.
import {formatMoney, formatNumber} from '@yolkasa/books/format';
import {
  parseMoney,
  parsePercent,
  parseQuantity,
  parseTonnage,
  parseWholeNumber,
  removeStaleGrouping,
} from '@yolkasa/books/input/numbers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useFormat from '~hooks/useFormat';
import Text from '../Text';
import {connectField} from './formContext';
import {LabeledInput} from './TextField';

const KINDS = {
  money: {parse: parseMoney, toText: formatMoney},
  tonnage: {
    parse: parseTonnage,
    unit: 't',
    toText: (value, language) =>
      formatNumber(value, language, {minDecimals: 3}),
  },
  litres: {parse: parseQuantity, unit: 'L'},
  quantity: {parse: parseQuantity},
  percent: {parse: parsePercent, unit: '%'},
  odometer: {parse: parseWholeNumber, unit: 'km', inputMode: 'numeric'},
  integer: {parse: parseWholeNumber, inputMode: 'numeric'},
};

const NumberInput = ({
  kind = 'money',
  unit = KINDS[kind].unit,
  value,
  error,
  onChange,
  ...props
}) => {
  const {language} = useTranslation().i18n;
  const format = useFormat();
  const {parse, toText = formatNumber, inputMode = 'decimal'} = KINDS[kind];
  const parseText = text => parse(text, language);
  // What the user is typing. Leaving the field, or a value set elsewhere, shows the formatted value instead.
  const [edit, setEdit] = useState(null);
  const isEditing = edit !== null && edit.value === value;
  const formattedText =
    typeof value === 'number' ? toText(value, language) : (value ?? '');
  const text = isEditing ? edit.text : formattedText;
  const parseError =
    typeof value === 'string' &&
    (error || !isEditing) &&
    parseText(value).error;

  const changeText = typedText => {
    const nextText = removeStaleGrouping(text, typedText, parseText);
    const result = parseText(nextText);
    const nextValue = result.error ? nextText : result.value;
    setEdit({text: nextText, value: nextValue});
    onChange(nextValue);
  };

  return (
    <LabeledInput
      value={text}
      error={parseError ? format.fieldError(parseError) : error}
      inputMode={inputMode}
      selectTextOnFocus={text !== ''}
      trailing={
        unit && (
          <Text variant="chip" color="muted">
            {unit}
          </Text>
        )
      }
      onChange={changeText}
      onBlur={() => setEdit(null)}
      {...props}
    />
  );
};

export const NumberField = connectField(NumberInput);
