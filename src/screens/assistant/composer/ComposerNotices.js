import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {Notice} from '~components';
import useSyncStatus from '~hooks/useSyncStatus';

const ComposerNotices = ({
  permission,
  hasTyped,
  hasRecorderFailed,
  requestError,
}) => {
  const {t} = useTranslation();
  const {isOnline} = useSyncStatus();
  // A command that failed offline already says so in the conversation.
  const showsOffline = !isOnline && requestError?.code !== 'network';
  // A user who types instead needs the space for the keyboard and the reply.
  const showsDenied = permission.isDenied && !hasTyped;

  return (
    <>
      {showsOffline && (
        <Notice tone="warning" icon={WifiOff} message={t('errors.network')} />
      )}
      {showsDenied && (
        <Notice
          tone="warning"
          icon={MicOff}
          message={t('assistant.microphoneDenied')}
          actionLabel={t('assistant.openSettings')}
          onAction={permission.openSettings}
        />
      )}
      {hasRecorderFailed && (
        <Notice tone="negative" message={t('assistant.recorderFailed')} />
      )}
    </>
  );
};

export default ComposerNotices;
