// The form behind a proposal card. Confirm creates the record through the outbox, as the full form does.
import {useNavigation} from '@react-navigation/native';
import {getDefinition, pickEditableFields} from '@yolkasa/books/records/index';
import {useEffect} from 'react';
import useAssistantTurns, {PROPOSED_TYPES} from '~hooks/useAssistantTurns';
import useBooks from '~hooks/useBooks';
import useFeedback from '~hooks/useFeedback';
import useForm from '~hooks/useForm';
import useReplica from '~hooks/useReplica';
import useStableCallback from '~hooks/useStableCallback';
import {FORM_ROUTES} from '~routes/recordRoutes';

const omitEmptyValues = values =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null),
  );

/** `confirmSave(fields)` may resolve false to keep the proposal open. */
const useProposalForm = ({turn, initialValues, savedMessage, confirmSave}) => {
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const {submitChange} = useReplica();
  const {discardTurn, markTurnConfirmed} = useAssistantTurns();
  const {id: turnId, recordId} = turn;
  const type = PROPOSED_TYPES[turn.action];
  const isSaved = Boolean(useBooks().get(type, recordId));

  const form = useForm({
    schema: getDefinition(type).schema,
    initialValues: pickEditableFields(type, initialValues),
    draftKey: `assistant:${turnId}`,
    async onSubmit(fields) {
      if (confirmSave && !(await confirmSave(fields))) {
        return;
      }
      await submitChange({
        type,
        id: recordId,
        action: 'create',
        fields,
        turnId,
      });
      showToast(savedMessage);
    },
  });

  // The record appears after Confirm, and also after a save in the full form.
  const closeSavedProposal = useStableCallback(() => {
    form.removeDraft();
    markTurnConfirmed(turnId);
  });
  useEffect(() => {
    if (isSaved) {
      closeSavedProposal();
    }
  }, [isSaved, closeSavedProposal]);

  return {
    ...form,
    type,
    openFullForm: () =>
      navigation.navigate(FORM_ROUTES[type], {
        prefill: omitEmptyValues(form.values),
        newId: recordId,
        turnId,
      }),
    discardProposal() {
      form.removeDraft();
      discardTurn(turnId);
    },
  };
};

export default useProposalForm;
