// The frame of both deletions: what will go, then the password.
import {confirmPasswordSchema} from '@yolkasa/books/accounts';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  Card,
  Form,
  FormError,
  Notice,
  PasswordField,
  Screen,
  ScreenHeader,
} from '~components';
import useFeedback from '~hooks/useFeedback';
import useForm from '~hooks/useForm';

/** `keyPrefix` names the translations `title`, `warning`, `submit` and `done`. `onDelete` takes the password. */
const DeletionScreen = ({keyPrefix, subtitle, onDelete, children}) => {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const form = useForm({
    schema: confirmPasswordSchema,
    initialValues: {password: ''},
    async onSubmit({password}) {
      await onDelete(password);
      showToast(t(`${keyPrefix}.done`));
    },
  });

  return (
    <Screen>
      <ScreenHeader title={t(`${keyPrefix}.title`)} subtitle={subtitle} />
      <Form form={form}>
        <Notice tone="negative" message={t(`${keyPrefix}.warning`)} />
        <Card title={t('settings.deletedItems')} gap="sm">
          {children}
        </Card>
        <Card>
          <PasswordField
            name="password"
            label={t('auth.password')}
            hint={t('settings.confirmWithPassword')}
            enterKeyHint="done"
          />
        </Card>
      </Form>
      <BottomBar>
        <FormError form={form} />
        <Button
          kind="danger"
          label={t(`${keyPrefix}.submit`)}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </BottomBar>
    </Screen>
  );
};

export default DeletionScreen;
