// Shown until the first download ends, since figures from part of the books would be wrong.
import {useTranslation} from 'react-i18next';
import {SplitBar, Text} from '~components';
import useFormat from '~hooks/useFormat';
import useSyncStatus, {useDownloadProgress} from '~hooks/useSyncStatus';
import {StartupLayout} from './StartupScreen';

const DownloadScreen = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const progress = useDownloadProgress();
  const {isOnline} = useSyncStatus();
  return (
    <StartupLayout>
      <Text variant="section" color="onHeader" role="heading">
        {t('sync.downloading')}
      </Text>
      <SplitBar
        parts={[
          {value: progress, color: 'accent'},
          {value: 1 - progress, color: 'headerBorder'},
        ]}
      />
      <Text color="onHeaderMuted">
        {isOnline
          ? format.percent(Math.floor(progress * 100))
          : t('errors.network')}
      </Text>
    </StartupLayout>
  );
};

export default DownloadScreen;
