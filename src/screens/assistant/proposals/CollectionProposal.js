import {
  findOnlyActiveId,
  getRecordName,
} from '@yolkasa/books/figures/directory';
import {previewTransfer} from '@yolkasa/books/figures/transfers';
import {PAYMENT_METHODS} from '@yolkasa/books/records/parties';
import {useTranslation} from 'react-i18next';
import {
  ChoiceField,
  DetailRow,
  Divider,
  MoneyFigure,
  NumberField,
  RecordField,
} from '~components';
import useBooks from '~hooks/useBooks';
import BalancePreview from '~screens/transfers/BalancePreview';
import ChequeFields from '~screens/transfers/ChequeFields';
import useTransferConfirmation from '~screens/transfers/useTransferConfirmation';
import ProposalCard from './ProposalCard';
import useProposalForm from './useProposalForm';

const CollectionProposal = ({turn}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const {payload} = turn;
  const form = useProposalForm({
    turn,
    savedMessage: t('transfers.collections.saved'),
    confirmSave: useTransferConfirmation('collections', {isNew: true}),
    initialValues: {
      ...payload,
      date: payload.date ?? turn.day,
      partyType: 'customer',
      partyId: payload.customerId ?? findOnlyActiveId(books, 'customers'),
    },
  });
  const {type, values} = form;
  const customer = books.get('customers', values.partyId);

  return (
    <ProposalCard form={form}>
      {payload.amount ? (
        <MoneyFigure variant="figure" amount={payload.amount} />
      ) : (
        <NumberField name="amount" label={t('fields.amount')} />
      )}
      {payload.customerId ? (
        <DetailRow
          label={t('fields.customerId')}
          value={getRecordName(customer)}
        />
      ) : (
        <RecordField
          placeholderColor="warning"
          name="partyId"
          type="customers"
          label={t('fields.customerId')}
        />
      )}
      {payload.method ? (
        <DetailRow
          label={t('fields.method')}
          value={t(`methods.${payload.method}`)}
        />
      ) : (
        <ChoiceField
          name="method"
          label={t('fields.method')}
          options={PAYMENT_METHODS.map(value => ({
            value,
            label: t(`methods.${value}`),
          }))}
        />
      )}
      {values.method === 'cheque' && <ChequeFields form={form} />}
      {customer && (
        <>
          <Divider />
          <BalancePreview
            type={type}
            partyType={values.partyType}
            preview={previewTransfer(books, type, values)}
          />
        </>
      )}
    </ProposalCard>
  );
};

export default CollectionProposal;
