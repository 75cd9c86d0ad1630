import {getRecordName} from '@yolkasa/books/figures/directory';
import {getParty} from '@yolkasa/books/figures/statement';
import {hasIdenticalTransfer} from '@yolkasa/books/figures/transfers';
import {useTranslation} from 'react-i18next';
import useBooks from '~hooks/useBooks';
import useFeedback from '~hooks/useFeedback';
import useFormat from '~hooks/useFormat';

/** Returns the form's `confirmSave`, which asks about a new transfer that looks like a mistake. */
const useTransferConfirmation = (type, {isNew}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const {showDialog} = useFeedback();

  const confirmRepeat = fields =>
    showDialog({
      title: t('transfers.repeatTitle'),
      message: t(`transfers.${type}.repeatMessage`, {
        amount: format.money(fields.amount),
        name: getRecordName(getParty(books, fields.partyType, fields.partyId)),
        date: format.day(fields.date),
      }),
      actions: [{label: t('transfers.saveAnyway'), value: true}],
    });

  return fields =>
    !isNew ||
    !hasIdenticalTransfer(books, type, fields) ||
    confirmRepeat(fields);
};

export default useTransferConfirmation;
