// Shown until the first download ends, since figures from part of the books would be wrong.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {Notice, Row, SplitBar, Text} from '~components';
import useFormat from '~hooks/useFormat';
import useSyncStatus, {useSyncDetails} from '~hooks/useSyncStatus';
import {StartupCard} from './StartupScreen';

const DownloadScreen = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const {downloadProgress} = useSyncDetails();
  const {isOnline, pendingCount, rejectedCount} = useSyncStatus();
  const unsentCount = pendingCount + rejectedCount;
  return (
    <StartupCard title={t('sync.downloading')} message={t('sync.downloadHint')}>
      <SplitBar
        parts={[
          {value: downloadProgress, color: 'accent'},
          {value: 1 - downloadProgress, color: 'border'},
        ]}
      />
      <Row justify="space-between" role="status">
        <Text variant="label" color="muted">
          {t(isOnline ? 'common.loading' : 'errors.network')}
        </Text>
        <Text variant="strong">
          {format.percent(Math.floor(downloadProgress * 100))}
        </Text>
      </Row>
      {!isOnline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={t('sync.downloadPaused')}
        />
      )}
      {unsentCount > 0 && (
        <Notice message={t('sync.unsentKept', {count: unsentCount})} />
      )}
    </StartupCard>
  );
};

export default DownloadScreen;
