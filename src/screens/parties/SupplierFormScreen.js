import {useTranslation} from 'react-i18next';
import {Card, TextField} from '~components';
import {PartyForm, PhoneField, usePartyForm} from './PartyForm';

const SupplierFormScreen = () => {
  const {t} = useTranslation();
  const form = usePartyForm('supplier');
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
    </PartyForm>
  );
};

export default SupplierFormScreen;
