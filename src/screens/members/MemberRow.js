import {toDay} from '@yolkasa/books/days';
import Crown from 'lucide-react-native/icons/crown';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import {useTranslation} from 'react-i18next';
import {IconButton, ListRow, Text} from '~components';
import useFeedback from '~hooks/useFeedback';
import useFormat from '~hooks/useFormat';
import {useMemberActions} from '~hooks/useMembers';
import useOnlineAction from '~hooks/useOnlineAction';
import {joinDetails} from '~translations/formatter';

const RemoveButton = ({member: {uid, email}}) => {
  const {t} = useTranslation();
  const {showDialog} = useFeedback();
  const {removeMember} = useMemberActions();
  const removal = useOnlineAction({
    action: () => removeMember(uid),
    successMessage: t('members.removed'),
    failureTitle: t('members.notRemoved'),
  });

  async function confirmRemoval() {
    const isConfirmed = await showDialog({
      title: t('members.removeTitle'),
      message: t('members.removeMessage', {email}),
      actions: [{label: t('members.remove'), value: true, kind: 'danger'}],
    });
    if (isConfirmed) {
      await removal.runAction();
    }
  }

  return (
    <IconButton
      icon={UserRoundMinus}
      kind="secondary"
      color="negative"
      label={t('members.removeLabel', {email})}
      disabled={removal.isRunning}
      onPress={confirmRemoval}
    />
  );
};

const MemberRow = ({member}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const roleName = t(`members.roles.${member.role}`);
  // ListRow would truncate a string title after two lines.
  const title = <Text variant="chip">{member.email}</Text>;
  return member.role === 'owner' ? (
    <ListRow
      icon={Crown}
      tone="warning"
      title={title}
      subtitle={joinDetails(roleName, t('members.you'))}
    />
  ) : (
    <ListRow
      icon={UserRound}
      title={title}
      subtitle={joinDetails(
        roleName,
        t('members.joinedOn', {date: format.day(toDay(member.joinedAt))}),
      )}
      trailing={<RemoveButton member={member} />}
    />
  );
};

export default MemberRow;
