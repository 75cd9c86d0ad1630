import {codeRequestSchema} from '@yolkasa/books/accounts';
import {useTranslation} from 'react-i18next';
import {Button} from '~components';
import useAccount from '~hooks/useAccount';
import useForm from '~hooks/useForm';
import AuthLayout, {AuthLink} from './AuthLayout';
import EmailField from './EmailField';

const ForgotPasswordScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {requestPasswordReset} = useAccount();
  const openCodeEntry = email => navigation.navigate('ResetPassword', {email});
  const form = useForm({
    schema: codeRequestSchema,
    initialValues: {email: route.params.email},
    async onSubmit({email}) {
      await requestPasswordReset(email);
      openCodeEntry(email);
    },
  });

  return (
    <AuthLayout
      form={form}
      title={t('auth.forgotPassword')}
      message={t('auth.forgotMessage')}
      submitLabel={t('auth.sendCode')}
      footer={
        <AuthLink
          prompt={t('auth.rememberedPrompt')}
          label={t('auth.signIn')}
          onPress={() => navigation.goBack()}
        />
      }>
      <EmailField enterKeyHint="send" onSubmitEditing={form.submit} />
      {form.fieldErrors.email?.code === 'tooManyCodes' && (
        <Button
          kind="secondary"
          label={t('auth.enterLastCode')}
          onPress={() => openCodeEntry(form.values.email)}
        />
      )}
    </AuthLayout>
  );
};

export default ForgotPasswordScreen;
