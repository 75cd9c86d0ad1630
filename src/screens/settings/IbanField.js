import {formatIban, isValidIban} from '@yolkasa/books/input/iban';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {connectField, LabeledInput, Notice} from '~components';

/** Wrong check digits get a warning and still save, as a tax number's do. */
const IbanInput = props => {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const text = props.value ?? '';

  function finishEditing() {
    setIsFocused(false);
    if (isValidIban(text)) {
      props.onChange(formatIban(text));
    }
  }

  return (
    <>
      <LabeledInput
        label={t('fields.iban')}
        autoCapitalize="characters"
        autoCorrect={false}
        variant="chip"
        onFocus={() => setIsFocused(true)}
        onBlur={finishEditing}
        {...props}
      />
      {!isFocused && text !== '' && !isValidIban(text) && (
        <Notice tone="warning" message={t('settings.ibanWarning')} />
      )}
    </>
  );
};

export default connectField(IbanInput);
