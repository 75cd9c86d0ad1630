// One form for money received from, or paid to, a customer, a driver or a supplier.
import {previewTransfer} from '@yolkasa/books/figures/transfers';
import {PAYMENT_METHODS} from '@yolkasa/books/records/parties';
import {DRIVER_PAYMENT_KINDS} from '@yolkasa/books/records/payments';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  Form,
  NumberField,
  RecordActions,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SubmitBar,
  TextField,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import BalancePreview from './BalancePreview';
import ChequeFields from './ChequeFields';
import PartyFields from './PartyFields';
import useTransferForm from './useTransferForm';

const TRANSFER_TYPES = ['collections', 'payments'];

const TransferFormScreen = ({type, route}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const prefill = route.params?.prefill;
  const form = useTransferForm(type);
  const {values, record} = form;
  const isPartyKnown = Boolean(record ?? prefill?.partyId);
  // A driver's or supplier's statement opens only payments, so money that they pay back is reached from here.
  const canChangeDirection =
    !record &&
    (!prefill || (values.partyType !== 'customer' && !prefill.amount));
  const isCustomerCheque =
    type === 'collections' &&
    values.partyType === 'customer' &&
    values.method === 'cheque';
  // A cheque's status stays in the form after the method changes, and is not saved.
  const chequeStatus = isCustomerCheque ? values.chequeStatus : null;
  const preview = values.partyId
    ? previewTransfer(books, type, {...values, chequeStatus}, record)
    : null;

  return (
    <Screen>
      <ScreenHeader
        title={t(record ? `transfers.${type}.edit` : `recordTypes.${type}`)}
      />
      <Form form={form}>
        {canChangeDirection && (
          <SegmentedControl
            label={t('fields.direction')}
            options={TRANSFER_TYPES.map(value => ({
              value,
              label: t(`recordTypes.${value}`),
            }))}
            value={type}
            onChange={value => value !== type && form.changeDirection(value)}
          />
        )}
        <Card>
          <PartyFields form={form} canChangeType={!isPartyKnown} />
          <NumberField
            name="amount"
            variant="subtitle"
            label={t('fields.amount')}
            autoFocus={prefill?.kind === 'advance'}
          />
          {preview?.settlingAmount > 0 && (
            <Button
              compact
              kind="secondary"
              icon={CheckCheck}
              label={t('transfers.fullBalance', {
                amount: format.money(preview.settlingAmount),
              })}
              onPress={() => form.setValues({amount: preview.settlingAmount})}
            />
          )}
        </Card>
        <Card>
          {type === 'payments' && values.partyType === 'driver' && (
            <ChoiceField
              name="kind"
              label={t('fields.kind')}
              value={form.kind}
              options={DRIVER_PAYMENT_KINDS.map(value => ({
                value,
                label: t(`transfers.kinds.${value}`),
              }))}
            />
          )}
          <ChoiceField
            name="method"
            label={t('fields.method')}
            options={PAYMENT_METHODS.map(value => ({
              value,
              label: t(`methods.${value}`),
            }))}
          />
          {isCustomerCheque ? (
            <ChequeFields form={form} />
          ) : (
            <DateField name="date" label={t('fields.date')} />
          )}
          <TextField name="note" label={t('fields.note')} />
        </Card>
        <RecordActions
          form={form}
          deleteTitle={t(`transfers.${type}.deleteTitle`)}
          deleteMessage={
            record &&
            t(
              record.method === 'cash'
                ? 'transfers.deleteCashMessage'
                : 'transfers.deleteMessage',
              {amount: format.money(record.amount)},
            )
          }
        />
      </Form>
      <SubmitBar form={form} label={t(`transfers.${type}.save`)}>
        {preview && (
          <BalancePreview
            type={type}
            partyType={values.partyType}
            preview={preview}
          />
        )}
      </SubmitBar>
    </Screen>
  );
};

export const CollectionFormScreen = props => (
  <TransferFormScreen type="collections" {...props} />
);
export const PaymentFormScreen = props => (
  <TransferFormScreen type="payments" {...props} />
);
