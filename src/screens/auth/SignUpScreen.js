import {signUpSchema} from '@yolkasa/books/accounts';
import {useTranslation} from 'react-i18next';
import useForm from '~hooks/useForm';
import useSession from '~hooks/useSession';
import AuthLayout, {AuthLink} from './AuthLayout';
import EmailField from './EmailField';
import NewPasswordField from './NewPasswordField';

const SignUpScreen = ({navigation, route}) => {
  const {t, i18n} = useTranslation();
  const {signUp} = useSession();
  const form = useForm({
    schema: signUpSchema,
    initialValues: {email: route.params?.email ?? '', password: ''},
    onSubmit: credentials => signUp({...credentials, language: i18n.language}),
  });

  return (
    <AuthLayout
      hasFullBrand
      form={form}
      title={t('auth.createAccount')}
      submitLabel={t('auth.signUp')}
      footer={
        <AuthLink
          prompt={t('auth.existingUserPrompt')}
          label={t('auth.signIn')}
          onPress={() => navigation.goBack()}
        />
      }>
      <EmailField />
      <NewPasswordField
        name="password"
        label={t('auth.password')}
        onSubmitEditing={form.submit}
      />
    </AuthLayout>
  );
};

export default SignUpScreen;
