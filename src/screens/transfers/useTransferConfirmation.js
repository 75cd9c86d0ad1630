import {getRecordName} from '@yolkasa/books/figures/directory';
import {getParty, getPartyBalance} from '@yolkasa/books/figures/statement';
import {hasIdenticalTransfer} from '@yolkasa/books/figures/transfers';
import {useTranslation} from 'react-i18next';
import useBooks from '~hooks/useBooks';
import useFeedback from '~hooks/useFeedback';
import useFormat from '~hooks/useFormat';

/**
 * Returns the form's `confirmSave`, which asks about a new transfer that looks like a mistake.
 * `onExpenseChosen(fields)` runs in place of the save when a payment turns out to be an expense.
 */
const useTransferConfirmation = (type, {isNew, onExpenseChosen}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const {showDialog} = useFeedback();
  const getPartyName = ({partyType, partyId}) =>
    getRecordName(getParty(books, partyType, partyId));

  const confirmRepeat = fields =>
    showDialog({
      title: t('transfers.repeatTitle'),
      message: t(`transfers.${type}.repeatMessage`, {
        amount: format.money(fields.amount),
        name: getPartyName(fields),
        date: format.day(fields.date),
      }),
      actions: [{label: t('transfers.saveAnyway'), value: true}],
    });

  // A payment is never an expense, so a purchase typed here would be missing from the profit.
  async function confirmPrepayment(fields) {
    const choice = await showDialog({
      title: t('transfers.nothingOwedTitle'),
      message: t('transfers.nothingOwedMessage', {name: getPartyName(fields)}),
      actions: [
        {label: t('transfers.newExpense'), value: 'expense'},
        {
          label: t('transfers.prepayment'),
          value: 'prepayment',
          kind: 'outline',
        },
      ],
    });
    if (choice === 'expense') {
      onExpenseChosen(fields);
    }
    return choice === 'prepayment';
  }

  const isSupplierOwedNothing = ({partyType, partyId}) =>
    type === 'payments' &&
    partyType === 'supplier' &&
    getPartyBalance(books, partyType, partyId) <= 0;

  return fields => {
    if (!isNew) {
      return true;
    }
    if (hasIdenticalTransfer(books, type, fields)) {
      return confirmRepeat(fields);
    }
    return !isSupplierOwedNothing(fields) || confirmPrepayment(fields);
  };
};

export default useTransferConfirmation;
