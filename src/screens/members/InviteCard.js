import {toDay} from '@yolkasa/books/days';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import {useTranslation} from 'react-i18next';
import {Button, Card, Column, IconBadge, Row, Text} from '~components';
import useFormat from '~hooks/useFormat';
import {useMemberActions} from '~hooks/useMembers';
import useOnlineAction from '~hooks/useOnlineAction';

const InviteCard = ({invite}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {sendInvite, withdrawInvite} = useMemberActions();
  const resend = useOnlineAction({
    action: () => sendInvite(invite.email),
    successMessage: t('auth.codeSent'),
    failureTitle: t('auth.codeNotSent'),
  });
  const withdrawal = useOnlineAction({
    action: () => withdrawInvite(invite.id),
    successMessage: t('members.withdrawn'),
    failureTitle: t('members.notWithdrawn'),
  });
  const isExpired = invite.status === 'expired';

  return (
    <Card testID="invite-card">
      <Row gap="md">
        <IconBadge
          icon={isExpired ? MailX : Mail}
          tone={isExpired ? 'negative' : 'info'}
        />
        <Column fill>
          <Text variant="medium">{invite.email}</Text>
          <Text variant="caption" color={isExpired ? 'negative' : 'muted'}>
            {t(`members.inviteStatuses.${invite.status}`, {
              date: format.day(toDay(invite.expiresAt)),
            })}
          </Text>
        </Column>
      </Row>
      <Row align="stretch">
        <Button
          compact
          flex={1}
          kind="secondary"
          label={t('members.resend')}
          isLoading={resend.isRunning}
          onPress={resend.runAction}
        />
        <Button
          compact
          flex={1}
          kind="danger"
          label={t('members.withdraw')}
          isLoading={withdrawal.isRunning}
          onPress={withdrawal.runAction}
        />
      </Row>
    </Card>
  );
};

export default InviteCard;
