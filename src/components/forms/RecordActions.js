import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import Button from '../Button';
import HistoryLink from '../HistoryLink';
import {Row} from '../Stack';

/** Ends the form of a saved record. `deleteMessage` says what deleting it will change. */
const RecordActions = ({form, deleteTitle, deleteMessage}) => {
  const {t} = useTranslation();
  const {record} = form;
  if (!record) {
    return null;
  }
  return (
    <>
      <HistoryLink type={form.type} id={record.id} />
      <Row>
        {'archived' in record && (
          <Button
            flex={1}
            kind="secondary"
            icon={record.archived ? ArchiveRestore : Archive}
            label={t(record.archived ? 'common.restore' : 'common.archive')}
            onPress={form.toggleArchived}
          />
        )}
        <Button
          flex={1}
          kind="danger"
          icon={Trash}
          label={t('common.delete')}
          onPress={() =>
            form.deleteRecord({title: deleteTitle, message: deleteMessage})
          }
        />
      </Row>
    </>
  );
};

export default RecordActions;
