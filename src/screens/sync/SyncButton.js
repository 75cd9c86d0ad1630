import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {IconButton} from '~components';
import useSyncStatus from '~hooks/useSyncStatus';

const STATUS_ICONS = {
  synced: CloudCheck,
  sending: CloudUpload,
  offline: CloudOff,
  needsAttention: CloudAlert,
};

const SyncButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status} = useSyncStatus();
  return (
    <IconButton
      icon={STATUS_ICONS[status]}
      label={t(`sync.status.${status}`)}
      color={status === 'needsAttention' ? 'accent' : undefined}
      onPress={() => navigation.navigate('Sync')}
    />
  );
};

export default SyncButton;
