import {useTranslation} from 'react-i18next';
import {Text} from '~components';
import useAccount from '~hooks/useAccount';
import useSession from '~hooks/useSession';
import DeletionScreen from './DeletionScreen';

const DeleteAccountScreen = () => {
  const {t} = useTranslation();
  const {session} = useSession();
  const {deleteAccount} = useAccount();

  return (
    <DeletionScreen
      keyPrefix="settings.deleteAccount"
      subtitle={session.user.email}
      onDelete={deleteAccount}>
      <Text>{t('settings.deleteAccount.items')}</Text>
      {session.businessId !== null && (
        <>
          <Text>{t('settings.deleteAccount.memberItems')}</Text>
          <Text color="muted">{t('settings.deleteAccount.keptItems')}</Text>
        </>
      )}
    </DeletionScreen>
  );
};

export default DeleteAccountScreen;
