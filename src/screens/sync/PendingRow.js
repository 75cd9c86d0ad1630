import {useTranslation} from 'react-i18next';
import {ListRow} from '~components';
import {getFieldLabel} from '~components/records/describeRecord';
import {joinDetails} from '~translations/formatter';
import EntryTitle from './EntryTitle';
import useEntryDescription from './useEntryDescription';

const PendingRow = ({entry, isBlocked}) => {
  const {t} = useTranslation();
  const description = useEntryDescription(entry);
  const {action, fields} = entry.change;
  const editedLabels =
    action === 'update' &&
    Object.keys(fields)
      .filter(name => name !== 'archived')
      .map(name => getFieldLabel(name, t))
      .join(', ');
  return (
    <ListRow
      testID="pending-change"
      icon={description.icon}
      title={
        <EntryTitle
          {...description}
          summary={joinDetails(description.summary, editedLabels)}
        />
      }
      subtitle={isBlocked && t('sync.blocked')}
      subtitleColor="warning"
    />
  );
};

export default PendingRow;
