import {signInSchema} from '@yolkasa/books/accounts';
import {useTranslation} from 'react-i18next';
import {Notice, PasswordField} from '~components';
import useForm from '~hooks/useForm';
import useSession from '~hooks/useSession';
import AuthLayout, {AuthLink} from './AuthLayout';
import EmailField from './EmailField';

const SignInScreen = ({navigation}) => {
  const {t, i18n} = useTranslation();
  const {signIn, hasExpired} = useSession();
  const form = useForm({
    schema: signInSchema,
    initialValues: {email: '', password: ''},
    onSubmit: credentials => signIn({...credentials, language: i18n.language}),
  });

  return (
    <AuthLayout
      form={form}
      title={t('auth.signIn')}
      submitLabel={t('auth.signIn')}
      footer={
        <AuthLink
          prompt={t('auth.newUserPrompt')}
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }>
      {hasExpired && <Notice message={t('errors.unauthorized')} />}
      <EmailField />
      <PasswordField
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </AuthLayout>
  );
};

export default SignInScreen;
