// The invoice form's state: a stored draft that the invoice's own screen replaces once it is issued.
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import {
  copyInvoiceToDraft,
  createInvoiceDraft,
  invoiceDraftSchema,
  matchesIssuedInvoice,
  toInvoiceFields,
} from '@yolkasa/books/figures/invoiceDraft';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import useBooks from '~hooks/useBooks';
import useFeedback from '~hooks/useFeedback';
import useForm from '~hooks/useForm';
import useFormat from '~hooks/useFormat';
import useInvoiceChanges from '~hooks/useInvoiceChanges';
import useStableCallback from '~hooks/useStableCallback';
import useToday from '~hooks/useToday';
import {joinDetails} from '~translations/formatter';

const createInitialDraft = (books, {id, customerId, copyOfId}) =>
  copyOfId
    ? copyInvoiceToDraft(books, {id, invoice: books.get('invoices', copyOfId)})
    : createInvoiceDraft(books, {
        id,
        customerId: customerId ?? findOnlyActiveId(books, 'customers'),
      });

const useInvoiceForm = ({customerId, copyOfId}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const books = useBooks();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {showToast, showDialog} = useFeedback();
  const {issueInvoice} = useInvoiceChanges();
  const [id] = useState(() => createUuid());
  const initialValues = useMemo(
    () => createInitialDraft(books, {id, customerId, copyOfId}),
    [books, id, customerId, copyOfId],
  );

  const describeTrip = trip =>
    joinDetails(
      format.numericDay(trip.date),
      books.get('vehicles', trip.vehicleId)?.plate,
      format.route(trip),
      trip.tonnage && format.tonnage(trip.tonnage),
    );

  const form = useForm({
    schema: invoiceDraftSchema,
    initialValues,
    draftKey: `invoices:${copyOfId ?? customerId ?? 'new'}`,
    toFields: draft => toInvoiceFields(books, draft, {today, describeTrip}),
    onSubmit(fields) {
      // Only a changed form is stored, and an untouched one must keep its id too.
      form.setValues({wasSubmitted: true});
      return issueInvoice(form.values.id, fields);
    },
  });

  // The invoice arrives with the reply or, when the reply was lost, with any later pull.
  const invoice = books.get('invoices', form.values.id);
  const isIssued = invoice !== undefined;
  const [wasIssuedOnOpen] = useState(isIssued);

  const openInvoice = useStableCallback(() => {
    const {number} = invoice;
    form.removeDraft();
    navigation.replace('InvoiceDetail', {id: invoice.id});
    const isUnchanged = matchesIssuedInvoice(books, form.values, invoice);
    if (isUnchanged && !wasIssuedOnOpen) {
      showToast(t('invoices.issued', {number}));
    } else {
      showDialog({
        title: t('invoices.alreadyIssuedTitle'),
        message: t(
          isUnchanged ? 'invoices.alreadyIssued' : 'invoices.issuedBeforeEdit',
          {number},
        ),
      });
    }
  });

  useEffect(() => {
    if (isIssued && isFocused) {
      openInvoice();
    }
  }, [isIssued, isFocused, openInvoice]);

  return form;
};

export default useInvoiceForm;
