// The sync status, the changes that need the user's decision, and those that wait to be sent.
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CardSegment,
  EmptyView,
  List,
  Notice,
  Screen,
  ScreenHeader,
  SectionHeading,
} from '~components';
import useOutbox from '~hooks/useOutbox';
import {spacing} from '~theme';
import PendingRow from './PendingRow';
import RejectionCard from './RejectionCard';
import SyncSummary from './SyncSummary';
import useSyncNotices from './useSyncNotices';

const SyncScreen = () => {
  const {t} = useTranslation();
  const {rejectedEntries, pendingEntries, blockedEntries} = useOutbox();
  const notices = useSyncNotices(rejectedEntries);

  function renderEntry({item: entry}) {
    if (entry.status === 'rejected') {
      return <RejectionCard entry={entry} />;
    }
    const isFirst = entry === pendingEntries[0];
    return (
      <>
        {isFirst && (
          <SectionHeading
            title={t('sync.pendingTitle')}
            caption={t('sync.changeCount', {count: pendingEntries.length})}
            style={styles.heading}
          />
        )}
        <CardSegment isFirst={isFirst} isLast={entry === pendingEntries.at(-1)}>
          <PendingRow entry={entry} isBlocked={blockedEntries.has(entry)} />
        </CardSegment>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('sync.title')}>
        <SyncSummary />
      </ScreenHeader>
      <List
        data={[...rejectedEntries, ...pendingEntries]}
        keyExtractor={entry => entry.id}
        getItemType={entry => entry.status}
        renderItem={renderEntry}
        header={
          notices.length > 0 &&
          notices.map(notice => <Notice key={notice.message} {...notice} />)
        }
        empty={
          <EmptyView
            icon={CheckCheck}
            tone="positive"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({heading: {marginBottom: spacing.sm}});

export default SyncScreen;
