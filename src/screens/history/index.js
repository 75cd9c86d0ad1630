import {withPermission} from '~components/access/withPermission';
import RecentChangesScreen from './RecentChangesScreen';
import RecordHistoryScreen from './RecordHistoryScreen';

export default {
  RecordHistory: RecordHistoryScreen,
  RecentChanges: withPermission('viewChangeLog', RecentChangesScreen),
};
