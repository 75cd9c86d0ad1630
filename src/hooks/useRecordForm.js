// The form of a record: creates or edits it through the outbox, then confirms and closes the screen.
import {useNavigation, useRoute} from '@react-navigation/native';
import {diffFields} from '@yolkasa/books/changes/merge';
import {getDefinition, pickEditableFields} from '@yolkasa/books/records/index';
import {getIn} from 'formik';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import useBooks from './useBooks';
import useChanges from './useChanges';
import useDraftDateChoice from './useDraftDateChoice';
import useFeedback from './useFeedback';
import useForm from './useForm';
import useReplica from './useReplica';
import useSaveEdit from './useSaveEdit';
import useToday from './useToday';

/** Returns the server's errors for the rejected values that the user has not changed yet. */
const pickUnfixedErrors = ({fieldErrors}, rejectedFields, values) =>
  Object.fromEntries(
    Object.entries(fieldErrors).filter(
      ([path]) => getIn(values, path) === getIn(rejectedFields, path),
    ),
  );

/**
 * Route params: `id` edits a record; `newId` is the id to create; `prefill` holds starting values; `turnId` is
 * the assistant turn being confirmed; `rejection`, {entryId, fieldErrors}, is the rejected change that saving
 * replaces, and whose values are in `prefill`.
 * `confirmSave(fields)` may resolve false to keep the form open.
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
  const navigation = useNavigation();
  const {id, newId, prefill, turnId, rejection} = useRoute().params ?? {};
  const {showToast} = useFeedback();
  const {submitChange, rejections} = useReplica();
  const saveEdit = useSaveEdit(type, id, submitChange);
  const changes = useChanges();
  const today = useToday();
  const chooseDraftDate = useDraftDateChoice();
  const record = useBooks().get(type, id);
  const [initialRecord] = useState(record);
  const {schema} = getDefinition(type);
  // Fixed for the life of the form, so that saving twice cannot create two records.
  const [recordId] = useState(() => id ?? newId ?? createUuid());

  function saveFields(fields, baseFields) {
    const creation = {type, id: recordId, action: 'create', fields, turnId};
    const edit = diffFields(baseFields, fields);
    if (!rejection) {
      return id ? saveEdit(edit) : submitChange(creation);
    }
    const update = {
      type,
      id,
      action: 'update',
      ...diffFields(initialRecord ?? {}, {...prefill, ...edit.fields}),
    };
    return rejections.replaceChange(rejection.entryId, id ? update : creation);
  }

  /** A form started on an earlier day still holds that day as its default date. Resolves null when the user cancels. */
  async function confirmDefaultDate(fields, baseFields) {
    const defaultsToToday = !id && !prefill?.date && defaults?.date === today;
    const isOutdated = fields.date === baseFields.date && fields.date !== today;
    if (!defaultsToToday || !isOutdated) {
      return fields;
    }
    const date = await chooseDraftDate(fields.date);
    return date ? {...fields, date} : null;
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
      pickEditableFields(type, {...(record ?? defaults), ...prefill}),
    ),
    // The outbox already keeps the values of a rejected change.
    draftKey: rejection
      ? undefined
      : `${type}:${id ?? JSON.stringify(prefill ?? {})}`,
    async onSubmit(enteredFields, baseFields) {
      // A tap during the closing transition arrives after the save.
      if (!navigation.isFocused()) {
        return;
      }
      const fields = await confirmDefaultDate(enteredFields, baseFields);
      if (!fields || (confirmSave && !(await confirmSave(fields)))) {
        return;
      }
      await saveFields(fields, baseFields);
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

  const fieldErrors = rejection
    ? {
        ...pickUnfixedErrors(rejection, prefill, form.values),
        ...form.fieldErrors,
      }
    : form.fieldErrors;

  return {...form, fieldErrors, type, record, deleteRecord, toggleArchived};
};

export default useRecordForm;
