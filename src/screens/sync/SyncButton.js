import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '~components';
import useSyncStatus from '~hooks/useSyncStatus';
import {STATUS_ICONS} from './statusIcons';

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
