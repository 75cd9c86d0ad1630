import {business, VAT_RATES} from '@yolkasa/books/records/business';
import {useTranslation} from 'react-i18next';
import {ChoiceField, TaxNumberField, TextField} from '~components';
import useForm from '~hooks/useForm';
import useFormat from '~hooks/useFormat';
import useSession from '~hooks/useSession';
import AuthLayout, {AuthLink} from './AuthLayout';

const CreateBusinessScreen = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const {session, createBusiness, signOut} = useSession();
  const form = useForm({
    schema: business.schema,
    initialValues: {name: '', taxNo: '', taxOffice: '', defaultVat: 20},
    onSubmit: createBusiness,
  });

  return (
    <AuthLayout
      form={form}
      title={t('auth.businessTitle')}
      submitLabel={t('auth.createBusiness')}
      footer={
        <AuthLink
          prompt={session.user.email}
          label={t('auth.signOut')}
          onPress={signOut}
        />
      }>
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
      <ChoiceField
        name="defaultVat"
        label={t('fields.defaultVat')}
        options={VAT_RATES.map(value => ({
          value,
          label: format.percent(value),
        }))}
      />
    </AuthLayout>
  );
};

export default CreateBusinessScreen;
