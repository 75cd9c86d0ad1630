import {useNavigation, useRoute} from '@react-navigation/native';
import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import {
  findLastMethod,
  suggestPaymentKind,
} from '@yolkasa/books/figures/transfers';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import useBooks from '~hooks/useBooks';
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';
import {FORM_ROUTES} from '~routes/recordRoutes';
import useTransferConfirmation from './useTransferConfirmation';

const DEFAULT_PARTY_TYPES = {collections: 'customer', payments: 'driver'};

/** The record form of a collection or payment. `kind` is a driver payment's kind: suggested until the user chooses. */
const useTransferForm = type => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const books = useBooks();
  const {id, prefill, enteredValues} = useRoute().params ?? {};
  const partyType = prefill?.partyType ?? DEFAULT_PARTY_TYPES[type];
  const partyId =
    prefill?.partyId ?? findOnlyActiveId(books, PARTY_RECORD_TYPES[partyType]);

  const toFields = values =>
    type === 'payments' && values.partyType === 'driver'
      ? {...values, kind: values.kind ?? suggestPaymentKind(books, values)}
      : values;

  function openExpenseForm({kind, ...fields}) {
    form.removeDraft();
    navigation.replace('ExpenseForm', {prefill: fields});
  }

  const form = useRecordForm({
    type,
    defaults: {
      partyType,
      partyId,
      date: useToday(),
      method: findLastMethod(books, type, partyId),
    },
    savedMessage: t(`transfers.${type}.saved`),
    toFields,
    confirmSave: useTransferConfirmation(type, {
      isNew: !id,
      onExpenseChosen: openExpenseForm,
    }),
  });

  const {setValues} = form;

  useEffect(() => {
    if (enteredValues) {
      setValues(enteredValues);
    }
  }, [enteredValues, setValues]);

  /** Opens the form of `otherType` in place of this one, with what the user has typed. */
  function changeDirection(otherType) {
    const {amount, date, note} = form.values;
    form.removeDraft();
    navigation.replace(FORM_ROUTES[otherType], {
      prefill,
      enteredValues: amount || note ? {amount, date, note} : undefined,
    });
  }

  return {...form, kind: toFields(form.values).kind, changeDirection};
};

export default useTransferForm;
