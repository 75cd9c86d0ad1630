// A form for the business's settings. Saving needs a connection; without one the draft stays.
import {useNavigation} from '@react-navigation/native';
import {diffFields} from '@yolkasa/books/changes/merge';
import {business, addNextInvoiceNo} from '@yolkasa/books/records/business';
import {pickEditableFields} from '@yolkasa/books/records/index';
import {useTranslation} from 'react-i18next';
import useBooks from './useBooks';
import useFeedback from './useFeedback';
import useForm from './useForm';
import useReplica from './useReplica';
import useSaveEdit from './useSaveEdit';
import useToday from './useToday';

/** `confirmSave(changedFields)` may resolve false to keep the form open. */
const useBusinessForm = ({draftKey, confirmSave}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const {sendOnlineChange} = useReplica();
  // The cached nextInvoiceNo is last year's until the business is next written.
  const record = addNextInvoiceNo(useBooks().get('business'), useToday());
  const saveEdit = useSaveEdit('business', record.id, sendOnlineChange);

  const form = useForm({
    schema: business.schema,
    initialValues: pickEditableFields('business', record),
    draftKey,
    async onSubmit(fields, baseFields) {
      const edit = diffFields(baseFields, fields);
      if (confirmSave && !(await confirmSave(edit.fields))) {
        return;
      }
      await saveEdit(edit);
      form.removeDraft();
      showToast(t('settings.saved'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return {...form, record};
};

export default useBusinessForm;
