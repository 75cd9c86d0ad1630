import {useTranslation} from 'react-i18next';
import {
  describeFieldValue,
  describeRecord,
} from '~components/records/describeRecord';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';

function getActionName({action, fields}) {
  if (action === 'update' && 'archived' in fields) {
    return fields.archived ? 'archive' : 'restore';
  }
  return action;
}

/** Returns describeRecord's result for an outbox entry, with `summary` and `describeValue(name, record)`. */
const useEntryDescription = entry => {
  const {t} = useTranslation();
  const format = useFormat();
  const currentBooks = useBooks();
  const {change, referenceNames} = entry;
  // A record that the entry refers to may be deleted, or rejected itself.
  const books = {
    get: (type, id) =>
      currentBooks.get(type, id) ??
      (referenceNames[id] && {name: referenceNames[id]}),
  };
  const context = {books, t, format};

  return {
    ...describeRecord(change.type, entry.record, context),
    summary: t(`sync.actions.${getActionName(change)}`, {
      type: t(`recordTypes.${change.type}`),
    }),
    describeValue: (name, record) =>
      describeFieldValue(change.type, name, record[name], {...context, record}),
  };
};

export default useEntryDescription;
