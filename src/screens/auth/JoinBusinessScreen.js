import {acceptInviteSchema} from '@yolkasa/books/accounts';
import {useTranslation} from 'react-i18next';
import useForm from '~hooks/useForm';
import useSession from '~hooks/useSession';
import AuthLayout, {AuthLink} from './AuthLayout';
import CodeField from './CodeField';

const JoinBusinessScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {session, joinBusiness} = useSession();
  const form = useForm({
    schema: acceptInviteSchema,
    initialValues: {code: ''},
    onSubmit: joinBusiness,
  });

  return (
    <AuthLayout
      form={form}
      title={t('auth.joinTitle')}
      message={t('auth.joinMessage', {email: session.user.email})}
      submitLabel={t('auth.join')}
      footer={
        <AuthLink
          prompt={t('auth.notInvitedPrompt')}
          label={t('auth.businessTitle')}
          onPress={() => navigation.goBack()}
        />
      }>
      <CodeField name="code" />
    </AuthLayout>
  );
};

export default JoinBusinessScreen;
