import {
  RESET_CODE_LIFETIME_MINUTES,
  resetPasswordSchema,
} from '@yolkasa/books/accounts';
import {useTranslation} from 'react-i18next';
import {Column} from '~components';
import useAccount from '~hooks/useAccount';
import useFeedback from '~hooks/useFeedback';
import useForm from '~hooks/useForm';
import useOnlineAction from '~hooks/useOnlineAction';
import AuthLayout, {AuthLink} from './AuthLayout';
import CodeField from './CodeField';
import NewPasswordField from './NewPasswordField';

const ResetPasswordScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {email} = route.params;
  const {showToast} = useFeedback();
  const {requestPasswordReset, resetPassword} = useAccount();
  const form = useForm({
    schema: resetPasswordSchema,
    initialValues: {email, code: '', password: ''},
    async onSubmit(fields) {
      await resetPassword(fields);
      showToast(t('settings.passwordChanged'));
    },
  });
  const resend = useOnlineAction({
    async action() {
      await requestPasswordReset(email);
      form.setValues({code: ''});
    },
    successMessage: t('auth.codeSent'),
    failureTitle: t('auth.codeNotSent'),
  });

  return (
    <AuthLayout
      form={form}
      title={t('auth.resetTitle')}
      message={t('auth.resetMessage', {
        email,
        minutes: RESET_CODE_LIFETIME_MINUTES,
      })}
      submitLabel={t('auth.savePassword')}
      footer={
        <Column>
          <AuthLink
            prompt={t('auth.noCodePrompt')}
            label={t('auth.resendCode')}
            onPress={resend.runAction}
          />
          <AuthLink
            prompt={t('auth.wrongEmailPrompt')}
            label={t('auth.changeEmail')}
            onPress={() => navigation.goBack()}
          />
        </Column>
      }>
      <CodeField name="code" />
      <NewPasswordField name="password" onSubmitEditing={form.submit} />
    </AuthLayout>
  );
};

export default ResetPasswordScreen;
