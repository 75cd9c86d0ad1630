import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '~components';
import useBooks from '~hooks/useBooks';
import {useRecentChanges} from '~hooks/useHistory';
import useOpenRecord from '~hooks/useOpenRecord';
import ChangeList from './ChangeList';
import ChangeRow from './ChangeRow';

const RecentChangesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const changes = useRecentChanges();
  const openRecord = useOpenRecord();

  function openChange({type, id, action}) {
    // The list may show a deletion before the phone has pulled it.
    if (action !== 'delete' && books.get(type, id)) {
      openRecord(type, id);
    } else {
      navigation.navigate('RecordHistory', {type, id});
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('history.recentChanges')}
        subtitle={t('history.recentChangesHint')}
      />
      <ChangeList
        changes={changes}
        renderChange={change => (
          <ChangeRow
            hasSummary
            books={books}
            change={change}
            onPress={
              change.type === 'business' ? undefined : () => openChange(change)
            }
          />
        )}
      />
    </Screen>
  );
};

export default RecentChangesScreen;
