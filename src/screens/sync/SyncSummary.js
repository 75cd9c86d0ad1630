// The status in the Sync screen's header.
import {format as formatDate} from 'date-fns/format';
import {useTranslation} from 'react-i18next';
import {Column, IconBadge, Row, Text} from '~components';
import useSyncStatus, {useSyncDetails} from '~hooks/useSyncStatus';
import {STATUS_ICONS} from './statusIcons';

const STATUS_TONES = {
  synced: 'positive',
  sending: 'info',
  offline: 'neutral',
  needsAttention: 'warning',
};

const SyncSummary = () => {
  const {t} = useTranslation();
  const {status, rejectedCount} = useSyncStatus();
  const {lastPulledAt} = useSyncDetails();
  const hintKey =
    status === 'needsAttention' && rejectedCount === 0
      ? 'storageProblem'
      : status;
  return (
    <Row gap="md" role="status">
      <IconBadge icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />
      <Column fill>
        <Text variant="section" color="onHeader">
          {t(`sync.status.${status}`)}
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {status === 'synced' && lastPulledAt
            ? t('sync.lastChecked', {time: formatDate(lastPulledAt, 'HH:mm')})
            : t(`sync.statusHints.${hintKey}`)}
        </Text>
      </Column>
    </Row>
  );
};

export default SyncSummary;
