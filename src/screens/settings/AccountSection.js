import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionHeading} from '~components';
import useFeedback from '~hooks/useFeedback';
import useSession from '~hooks/useSession';
import useSyncStatus from '~hooks/useSyncStatus';

const AccountSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showDialog} = useFeedback();
  const {session, hasPermission, signOut} = useSession();
  const {pendingCount, rejectedCount} = useSyncStatus();
  const ownsBusiness = hasPermission('deleteBusiness');

  async function confirmSignOut() {
    const unsentCount = pendingCount + rejectedCount;
    const isConfirmed = await showDialog({
      title: t('settings.signOutTitle'),
      message:
        unsentCount > 0
          ? t('settings.signOutUnsent', {count: unsentCount})
          : t('settings.signOutMessage'),
      actions: [{label: t('auth.signOut'), value: true}],
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  async function offerBusinessDeletion() {
    const isAccepted = await showDialog({
      title: t('settings.deleteAccount.ownerTitle'),
      message: t('settings.deleteAccount.ownerMessage'),
      actions: [
        {
          label: t('settings.deleteAccount.ownerAction'),
          value: true,
        },
      ],
    });
    if (isAccepted) {
      navigation.navigate('DeleteBusiness');
    }
  }

  const openAccountDeletion = () =>
    ownsBusiness
      ? offerBusinessDeletion()
      : navigation.navigate('DeleteAccount');

  return (
    <>
      <SectionHeading title={t('settings.account')} />
      <RowGroup>
        <ListRow
          icon={UserRound}
          title={session.user.email}
          subtitle={t(`members.roles.${session.role}`)}
        />
        <ListRow
          hasChevron
          icon={KeyRound}
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={LogOut}
          title={t('auth.signOut')}
          onPress={confirmSignOut}
        />
      </RowGroup>
      <RowGroup>
        {ownsBusiness && (
          <ListRow
            hasChevron
            icon={Trash}
            tone="negative"
            title={t('settings.deleteBusiness.title')}
            onPress={() => navigation.navigate('DeleteBusiness')}
          />
        )}
        <ListRow
          hasChevron
          icon={UserRoundX}
          tone="negative"
          title={t('settings.deleteAccount.title')}
          onPress={openAccountDeletion}
        />
      </RowGroup>
    </>
  );
};

export default AccountSection;
