import {changePasswordSchema} from '@yolkasa/books/accounts';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Form,
  Notice,
  PasswordField,
  Screen,
  ScreenHeader,
  SubmitBar,
} from '~components';
import OfflineNotice from '~components/access/OfflineNotice';
import useAccount from '~hooks/useAccount';
import useFeedback from '~hooks/useFeedback';
import useForm from '~hooks/useForm';
import NewPasswordField from '~screens/auth/NewPasswordField';

const ChangePasswordScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {changePassword} = useAccount();
  const form = useForm({
    schema: changePasswordSchema,
    initialValues: {password: '', newPassword: ''},
    async onSubmit(fields) {
      await changePassword(fields);
      showToast(t('settings.passwordChanged'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <Screen>
      <ScreenHeader title={t('settings.changePassword')} />
      <Form form={form}>
        <OfflineNotice />
        <Card>
          <PasswordField
            name="password"
            label={t('settings.currentPassword')}
          />
          <NewPasswordField name="newPassword" onSubmitEditing={form.submit} />
        </Card>
        <Notice tone="neutral" message={t('settings.changePasswordHint')} />
      </Form>
      <SubmitBar form={form} label={t('auth.savePassword')} />
    </Screen>
  );
};

export default ChangePasswordScreen;
