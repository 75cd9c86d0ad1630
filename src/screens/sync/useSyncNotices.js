import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import useRejections from '~hooks/useRejections';
import useSyncStatus, {useSyncDetails} from '~hooks/useSyncStatus';

/** Returns the props of a Notice for each problem that concerns more than one change. */
const useSyncNotices = rejectedEntries => {
  const {t} = useTranslation();
  const rejections = useRejections();
  const {status, isOnline, pendingCount} = useSyncStatus();
  const sync = useSyncDetails();
  const lostCount = rejectedEntries.filter(
    entry => entry.error.code === 'lostOnServer',
  ).length;
  const unreadableCount = sync.unreadableEntryIds.length;

  return [
    !sync.isConnected &&
      status !== 'offline' && {
        tone: 'neutral',
        icon: CloudOff,
        message: t('sync.notices.offline'),
      },
    sync.isConnected &&
      !sync.isServerReachable && {
        tone: 'warning',
        message: t('sync.notices.unreachable'),
      },
    isOnline &&
      sync.hasSendFailed &&
      pendingCount > 0 && {
        tone: 'warning',
        message: t('sync.notices.sendFailed'),
      },
    sync.hasSaveFailed && {
      tone: 'negative',
      message: t('sync.notices.saveFailed'),
    },
    sync.isRecovering && {message: t('sync.notices.recovering')},
    lostCount > 1 && {
      message: t('sync.notices.lost', {count: lostCount}),
      actionLabel: t('sync.resendAll'),
      onAction: rejections.resendLostEntries,
    },
    unreadableCount > 0 && {
      tone: 'negative',
      message: t('sync.notices.unreadable', {count: unreadableCount}),
      actionLabel: t('sync.discard'),
      onAction: rejections.discardUnreadableEntries,
    },
  ].filter(Boolean);
};

export default useSyncNotices;
