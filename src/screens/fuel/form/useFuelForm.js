import {useNavigation} from '@react-navigation/native';
import {createFieldError} from '@yolkasa/books/errors';
import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import {createFuelLinkChange} from '@yolkasa/books/figures/fuelMatches';
import {useTranslation} from 'react-i18next';
import useBooks from '~hooks/useBooks';
import useChanges from '~hooks/useChanges';
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';
import {PARTY_FIELDS, resolveFormValues, toFormValues} from './fuelFormValues';

/** The record form of the entry `entryId`, which also links the selected trip line. `draft` is its resolved values. */
const useFuelForm = ({entryId, isNew}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const books = useBooks();
  const {saveChange} = useChanges();
  const form = useRecordForm({
    type: 'fuel',
    defaults: {
      date: useToday(),
      vehicleId: findOnlyActiveId(books, 'vehicles'),
    },
    savedMessage: t('fuel.saved'),
    toValues: fields => toFormValues(fields, {isNew}),
    toFields: values => resolveFormValues(books, values).fields,
    confirmSave: assertPartyChosen,
  });
  const draft = resolveFormValues(books, form.values);

  // Without its party, the entry would be saved as paid by card.
  function assertPartyChosen(fields) {
    const partyField = PARTY_FIELDS[draft.payer];
    if (partyField && !fields[partyField]) {
      throw createFieldError(partyField, 'required');
    }
    return true;
  }

  async function submit() {
    await form.submit();
    // A record form closes its screen once it has saved.
    if (draft.link && !navigation.isFocused()) {
      await saveChange(
        createFuelLinkChange(draft.link, {...draft.fields, id: entryId}),
        t('fuel.savedAndLinked'),
      );
    }
  }

  return {...form, draft, submit};
};

export default useFuelForm;
