import {DEFAULT_TERM_DAYS} from '@yolkasa/books/records/customers';
import {useTranslation} from 'react-i18next';
import {Card, NumberField, TaxNumberField, TextField} from '~components';
import {PartyForm, PhoneField, usePartyForm} from './PartyForm';

const CustomerFormScreen = () => {
  const {t} = useTranslation();
  const form = usePartyForm('customer', {
    defaults: {termDays: DEFAULT_TERM_DAYS},
  });
  return (
    <PartyForm form={form}>
      <Card>
        <TextField
          name="title"
          label={t('fields.title')}
          autoCapitalize="words"
        />
        <PhoneField />
      </Card>
      <Card title={t('parties.invoiceDetails')}>
        <TaxNumberField
          name="taxNo"
          inputMode="text"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          name="taxOffice"
          label={t('fields.taxOffice')}
          autoCapitalize="words"
        />
        <TextField
          name="address"
          label={t('fields.address')}
          autoCapitalize="words"
        />
        <NumberField
          name="termDays"
          kind="integer"
          unit={t('parties.daysUnit')}
          label={t('fields.termDays')}
        />
      </Card>
    </PartyForm>
  );
};

export default CustomerFormScreen;
