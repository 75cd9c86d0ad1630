// The fields that both setting up a business and its settings show.
import {VAT_RATES} from '@yolkasa/books/records/business';
import {useTranslation} from 'react-i18next';
import {ChoiceField, TaxNumberField, TextField} from '~components';
import useFormat from '~hooks/useFormat';

export const BusinessIdentityFields = () => {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        name="name"
        label={t('auth.businessName')}
        autoCapitalize="words"
      />
      <TaxNumberField name="taxNo" />
      <TextField
        name="taxOffice"
        label={t('fields.taxOffice')}
        autoCapitalize="words"
      />
    </>
  );
};

export const DefaultVatField = () => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <ChoiceField
      name="defaultVat"
      label={t('fields.defaultVat')}
      options={VAT_RATES.map(value => ({value, label: format.percent(value)}))}
    />
  );
};
