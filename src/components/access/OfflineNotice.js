import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import useSyncStatus from '~hooks/useSyncStatus';
import Notice from '../Notice';

/** For a screen whose actions skip the outbox. It shows only while offline. */
const OfflineNotice = () => {
  const {t} = useTranslation();
  const {isOnline} = useSyncStatus();
  return (
    !isOnline && (
      <Notice
        tone="warning"
        icon={CloudOff}
        message={t('settings.offlineNotice')}
      />
    )
  );
};

export default OfflineNotice;
