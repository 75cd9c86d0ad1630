import {signUpSchema} from '@yolkasa/books/accounts';
import {MIN_PASSWORD_LENGTH} from '@yolkasa/books/limits';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '~components';
import useForm from '~hooks/useForm';
import useSession from '~hooks/useSession';
import AuthLayout, {AuthLink} from './AuthLayout';
import EmailField from './EmailField';

const SignUpScreen = ({navigation}) => {
  const {t, i18n} = useTranslation();
  const {signUp} = useSession();
  const form = useForm({
    schema: signUpSchema,
    initialValues: {email: '', password: ''},
    onSubmit: credentials => signUp({...credentials, language: i18n.language}),
  });

  return (
    <AuthLayout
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
      <PasswordField
        isNew
        name="password"
        label={t('auth.password')}
        hint={t('fieldErrors.tooShort', {limit: MIN_PASSWORD_LENGTH})}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </AuthLayout>
  );
};

export default SignUpScreen;
