import {useTranslation} from 'react-i18next';
import {Card, NumberField, TextField} from '~components';
import {PartyForm, PhoneField, usePartyForm} from './PartyForm';

const DriverFormScreen = () => {
  const {t} = useTranslation();
  const form = usePartyForm('driver', {monthlySalary: 0, perTripPay: 0});
  return (
    <PartyForm form={form}>
      <Card>
        <TextField
          name="name"
          label={t('fields.name')}
          autoCapitalize="words"
        />
        <PhoneField />
      </Card>
      <Card title={t('parties.pay')}>
        <NumberField
          name="perTripPay"
          label={t('fields.perTripPay')}
          hint={t('parties.perTripPayHint')}
        />
        <NumberField name="monthlySalary" label={t('fields.monthlySalary')} />
      </Card>
    </PartyForm>
  );
};

export default DriverFormScreen;
