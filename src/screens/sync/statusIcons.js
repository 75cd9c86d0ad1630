import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

export const STATUS_ICONS = {
  synced: CloudCheck,
  sending: CloudUpload,
  offline: CloudOff,
  needsAttention: CloudAlert,
};
