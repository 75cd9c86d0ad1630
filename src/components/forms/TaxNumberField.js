import {isValidTaxNumber} from '@yolkasa/books/input/identifiers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {connectField} from './formContext';
import {LabeledInput} from './TextField';

/** A wrong check digit gets a hint and still saves: foreign customers have other formats. */
const TaxNumberField = connectField(function TaxNumberInput(props) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const needsHint =
    !isFocused && Boolean(props.value) && !isValidTaxNumber(props.value);
  return (
    <LabeledInput
      label={t('fields.taxNo')}
      inputMode="numeric"
      hint={needsHint && t('common.taxNumberHint')}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...props}
    />
  );
});

export default TaxNumberField;
