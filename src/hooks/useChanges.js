// Changes made outside a form. Each confirms with a toast, explains a failure in a dialog, and returns whether it saved.
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useFeedback from './useFeedback';
import useFormat from './useFormat';
import useReplica from './useReplica';

const useChanges = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const {showToast, showDialog} = useFeedback();
  const {submitChange, findChangeError} = useReplica();

  return useMemo(() => {
    async function saveChange(change, message, toastOptions) {
      try {
        await submitChange(change);
        showToast(message, toastOptions);
        return true;
      } catch (error) {
        await showDialog({
          title: t('common.notSaved'),
          message: format.error(error),
        });
        return false;
      }
    }

    const updateRecord = (type, id, fields, message, toastOptions) =>
      saveChange({type, id, action: 'update', fields}, message, toastOptions);

    const restoreRecord = (type, id) =>
      updateRecord(type, id, {archived: false}, t('common.restored'));

    const archiveRecord = (type, id) =>
      updateRecord(type, id, {archived: true}, t('common.archived'), {
        actionLabel: t('common.undo'),
        onAction: () => restoreRecord(type, id),
      });

    async function offerArchiving(type, id) {
      const isConfirmed = await showDialog({
        title: t('common.cannotDelete'),
        message: t('errors.recordInUse'),
        actions: [{label: t('common.archive'), value: true}],
      });
      return Boolean(isConfirmed) && archiveRecord(type, id);
    }

    /** `prompt` is {title, message} and says what deleting will change. */
    async function deleteRecord(type, id, prompt) {
      const change = {type, id, action: 'delete'};
      if (findChangeError(change)?.code === 'recordInUse') {
        return offerArchiving(type, id);
      }
      const isConfirmed = await showDialog({
        ...prompt,
        actions: [{label: t('common.delete'), value: true, kind: 'danger'}],
      });
      return Boolean(isConfirmed) && saveChange(change, t('common.deleted'));
    }

    return {
      saveChange,
      updateRecord,
      archiveRecord,
      restoreRecord,
      deleteRecord,
    };
  }, [t, format, showToast, showDialog, submitChange, findChangeError]);
};

export default useChanges;
