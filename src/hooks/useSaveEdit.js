import {getConflictResolutions} from '@yolkasa/books/changes/merge';
import {getDefinition} from '@yolkasa/books/records/index';
import {useTranslation} from 'react-i18next';
import {
  describeFieldValue,
  getFieldLabel,
} from '~components/records/describeFieldValue';
import useFeedback from './useFeedback';
import useFormat from './useFormat';
import useReplica from './useReplica';

// A dialog does not scroll, so a long note must not push its buttons off the screen.
const MAX_VALUE_LENGTH = 120;

const truncateText = text =>
  text.length > MAX_VALUE_LENGTH
    ? `${text.slice(0, MAX_VALUE_LENGTH).replace(/\s\S*$/, '')} …`
    : text;

/** Returns `saveEdit({fields, base})`, which lets the user choose when another phone has changed the same field. */
const useSaveEdit = (type, id, submitChange) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {showDialog} = useFeedback();
  const {projection} = useReplica();
  const submitEdit = edit =>
    submitChange({type, id, action: 'update', ...edit});

  function describeConflict(name, localRecord, remoteRecord) {
    const books = projection.getSnapshot();
    const describeValue = record =>
      truncateText(
        describeFieldValue(type, name, record[name], {
          books,
          t,
          format,
          record,
        }),
      );
    return [
      getFieldLabel(name, t),
      `${t('sync.localValue')}: ${describeValue(localRecord)}`,
      `${t('sync.remoteValue')}: ${describeValue(remoteRecord)}`,
    ].join('\n');
  }

  function chooseResolution(edit, {current, fields}) {
    const {lineField} = getDefinition(type);
    const {local, remote} = getConflictResolutions({
      ...edit,
      current,
      lineField,
    });
    return showDialog({
      title: t('common.conflictTitle'),
      message: Object.keys(fields)
        .map(name =>
          describeConflict(name, {...current, ...local.fields}, current),
        )
        .join('\n\n'),
      actions: [
        {label: t('common.keepMine'), value: local},
        {label: t('sync.keepRemote'), value: remote, kind: 'outline'},
      ],
    });
  }

  return async function saveEdit(edit) {
    try {
      await submitEdit(edit);
    } catch (error) {
      const resolution =
        error.code === 'conflict' && (await chooseResolution(edit, error));
      if (!resolution) {
        throw error;
      }
      await saveEdit(resolution);
    }
  };
};

export default useSaveEdit;
