import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {EmptyView, Screen, ScreenHeader} from '~components';
import {describeRecord} from '~components/records/describeRecord';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import {useRecordHistory} from '~hooks/useHistory';
import {joinDetails} from '~translations/formatter';
import ChangeList from './ChangeList';
import ChangeRow from './ChangeRow';

const RecordHistoryScreen = ({route}) => {
  const {t} = useTranslation();
  const {type, id} = route.params;
  const format = useFormat();
  const books = useBooks();
  const changes = useRecordHistory(type, id);

  const record =
    books.get(type, id) ??
    changes.items?.find(change => change.action === 'delete')?.before;

  return (
    <Screen>
      <ScreenHeader
        title={t('common.history')}
        subtitle={joinDetails(
          t(`recordTypes.${type}`),
          record && describeRecord(type, record, {books, t, format}).title,
        )}
      />
      {changes.isUnsent ? (
        <EmptyView
          icon={CloudUpload}
          title={t('history.unsentTitle')}
          message={t('history.unsentMessage')}
        />
      ) : (
        <ChangeList
          changes={changes}
          renderChange={change => (
            <ChangeRow
              books={books}
              change={change}
              hasSummary={change.type === 'invoices'}
            />
          )}
        />
      )}
    </Screen>
  );
};

export default RecordHistoryScreen;
