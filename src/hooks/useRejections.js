// The actions of "Needs attention". Each confirms with a toast, or explains its failure in a dialog.
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FORM_ROUTES} from '~routes/recordRoutes';
import useFeedback from './useFeedback';
import useFormat from './useFormat';
import useReplica from './useReplica';

const useRejections = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {showToast, showDialog} = useFeedback();
  const {rejections, findRemedy} = useReplica();

  const reportOutcome = (update, messageKey) =>
    update.then(
      () => showToast(t(`sync.outcomes.${messageKey}`)),
      error =>
        showDialog({title: t('common.notSaved'), message: format.error(error)}),
    );

  return {
    findRemedy,
    retryEntry: ({id}) => reportOutcome(rejections.retryEntry(id), 'queued'),
    resendLostEntries: () =>
      reportOutcome(rejections.resendLostEntries(), 'queued'),
    resolveConflict: ({id}, edit) =>
      reportOutcome(rejections.resolveConflict(id, edit), 'chosen'),
    mergeDuplicate: ({id}, vehicle) =>
      reportOutcome(rejections.mergeDuplicate(id, vehicle), 'merged'),
    discardUnreadableEntries: () =>
      reportOutcome(rejections.discardUnreadableEntries(), 'discarded'),

    archiveRecord({id, change}) {
      const archiving = {...change, action: 'update', fields: {archived: true}};
      return reportOutcome(rejections.replaceChange(id, archiving), 'archived');
    },

    /** `message` says what discarding will change. */
    async discardEntry({id}, message) {
      const isConfirmed = await showDialog({
        title: t('sync.discardTitle'),
        message,
        actions: [{label: t('sync.discard'), value: true, kind: 'danger'}],
      });
      if (isConfirmed) {
        await reportOutcome(rejections.discardEntry(id), 'discarded');
      }
    },

    openForm({id, change, error}, {kind, fields}) {
      navigation.navigate(FORM_ROUTES[change.type], {
        id: kind === 'update' ? change.id : undefined,
        newId: kind === 'create' ? change.id : undefined,
        prefill: fields,
        rejection: {entryId: id, fieldErrors: error.fields ?? {}},
      });
    },
  };
};

export default useRejections;
