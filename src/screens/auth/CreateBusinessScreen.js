import {business} from '@yolkasa/books/records/business';
import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {Column, Notice} from '~components';
import useForm from '~hooks/useForm';
import useSession from '~hooks/useSession';
import {
  BusinessIdentityFields,
  DefaultVatField,
} from '~screens/settings/BusinessFields';
import AuthLayout, {AuthLink} from './AuthLayout';

const CreateBusinessScreen = ({navigation}) => {
  const {t} = useTranslation();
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
      message={t('auth.businessMessage')}
      submitLabel={t('auth.createBusiness')}
      footer={
        <Column>
          <AuthLink
            prompt={session.user.email}
            label={t('auth.signOut')}
            onPress={signOut}
          />
          <AuthLink
            prompt={t('auth.leavingPrompt')}
            label={t('settings.deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Column>
      }>
      <Notice
        icon={Mail}
        message={t('auth.invitedPrompt')}
        actionLabel={t('auth.joinWithCode')}
        onAction={() => navigation.navigate('JoinBusiness')}
      />
      <BusinessIdentityFields />
      <DefaultVatField />
    </AuthLayout>
  );
};

export default CreateBusinessScreen;
