import {codeRequestSchema, INVITE_LIFETIME_DAYS} from '@yolkasa/books/accounts';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Form, FormError, Sheet, Text} from '~components';
import useFeedback from '~hooks/useFeedback';
import useForm from '~hooks/useForm';
import {useMemberActions} from '~hooks/useMembers';
import EmailField from '~screens/auth/EmailField';
import {spacing} from '~theme';

const InviteSheet = ({onClose}) => {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {sendInvite} = useMemberActions();
  const form = useForm({
    schema: codeRequestSchema,
    initialValues: {email: ''},
    draftKey: 'invite',
    async onSubmit({email}) {
      await sendInvite(email);
      form.removeDraft();
      showToast(t('members.inviteSent'));
      onClose();
    },
  });

  return (
    <Sheet
      hasList
      title={t('members.invite')}
      footer={
        <Button
          label={t('members.sendInvite')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
      onClose={onClose}>
      <Form form={form} contentStyle={styles.content}>
        <Text color="muted">
          {t('members.inviteMessage', {days: INVITE_LIFETIME_DAYS})}
        </Text>
        <EmailField
          autoFocus
          autoComplete="off"
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <FormError form={form} />
      </Form>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: 0, paddingBottom: spacing.lg},
});

export default InviteSheet;
