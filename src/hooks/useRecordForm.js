// The form of a record: creates or edits it through the outbox, then confirms and closes the screen.
import {useNavigation, useRoute} from '@react-navigation/native';
import {diffFields, mergeEdit} from '@yolkasa/books/changes/merge';
import {getDefinition, pickEditableFields} from '@yolkasa/books/records/index';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import useBooks from './useBooks';
import useChanges from './useChanges';
import useFeedback from './useFeedback';
import useForm from './useForm';
import useReplica from './useReplica';

/**
 * Route params: `id` edits a record; `newId` is the id to create; `prefill` holds starting values; `turnId` is
 * the assistant turn being confirmed. `confirmSave(fields)` may resolve false to keep the form open.
 * `toValues` and `toFields` convert between the record's fields and the form's values when they differ.
 */
const useRecordForm = ({
  type,
  defaults,
  savedMessage,
  confirmSave,
  toValues = fields => fields,
  toFields,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, newId, prefill, turnId} = useRoute().params ?? {};
  const {showToast, showDialog} = useFeedback();
  const {submitChange} = useReplica();
  const changes = useChanges();
  const record = useBooks().get(type, id);
  const {schema, lineField} = getDefinition(type);
  // Fixed for the life of the form, so that saving twice cannot create two records.
  const [recordId] = useState(() => id ?? newId ?? createUuid());

  async function saveEdit(edit) {
    try {
      await submitChange({type, id, action: 'update', ...edit});
    } catch (error) {
      const conflictPrompt = {
        title: t('common.conflictTitle'),
        message: t('errors.conflict'),
        actions: [{label: t('common.keepMine'), value: true}],
      };
      if (error.code !== 'conflict' || !(await showDialog(conflictPrompt))) {
        throw error;
      }
      const {fields} = mergeEdit({...edit, current: error.current, lineField});
      await submitChange({type, id, action: 'update', fields});
    }
  }

  function closeForm() {
    form.removeDraft();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const form = useForm({
    schema,
    toFields,
    initialValues: toValues(
      pickEditableFields(type, record ?? {...defaults, ...prefill}),
    ),
    draftKey: `${type}:${id ?? JSON.stringify(prefill ?? {})}`,
    async onSubmit(fields, baseFields) {
      // A tap during the closing transition arrives after the save.
      if (
        !navigation.isFocused() ||
        (confirmSave && !(await confirmSave(fields)))
      ) {
        return;
      }
      await (id
        ? saveEdit(diffFields(baseFields, fields))
        : submitChange({type, id: recordId, action: 'create', fields, turnId}));
      showToast(savedMessage);
      closeForm();
    },
  });

  async function deleteRecord(prompt) {
    if (await changes.deleteRecord(type, id, prompt)) {
      closeForm();
    }
  }

  async function toggleArchived() {
    const toggle = record.archived
      ? changes.restoreRecord
      : changes.archiveRecord;
    if (await toggle(type, id)) {
      navigation.goBack();
    }
  }

  return {...form, type, record, deleteRecord, toggleArchived};
};

export default useRecordForm;
