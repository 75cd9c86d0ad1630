// One form for money received from, or paid to, a customer, a driver or a supplier.
import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import {
  findLastMethod,
  previewTransfer,
} from '@yolkasa/books/figures/transfers';
import {
  PARTY_RECORD_TYPES,
  PAYMENT_METHODS,
} from '@yolkasa/books/records/parties';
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
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';
import {FORM_ROUTES} from '~routes/recordRoutes';
import BalancePreview from './BalancePreview';
import ChequeFields from './ChequeFields';
import PartyFields from './PartyFields';
import useTransferConfirmation from './useTransferConfirmation';

const DEFAULT_PARTY_TYPES = {collections: 'customer', payments: 'driver'};

const TransferFormScreen = ({type, navigation, route}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const prefill = route.params?.prefill;
  const partyType = prefill?.partyType ?? DEFAULT_PARTY_TYPES[type];
  const partyId =
    prefill?.partyId ?? findOnlyActiveId(books, PARTY_RECORD_TYPES[partyType]);
  const form = useRecordForm({
    type,
    defaults: {
      partyType,
      partyId,
      date: useToday(),
      method: findLastMethod(books, type, partyId),
      kind: 'advance',
    },
    savedMessage: t(`transfers.${type}.saved`),
    confirmSave: useTransferConfirmation(type, {isNew: !route.params?.id}),
  });
  const {values, record} = form;
  const isPartyKnown = Boolean(record ?? prefill?.partyId);
  const preview = values.partyId
    ? previewTransfer(books, type, values, record)
    : null;

  return (
    <Screen>
      <ScreenHeader
        title={t(record ? `transfers.${type}.edit` : `recordTypes.${type}`)}
      />
      <Form form={form}>
        {!record && !prefill && (
          <SegmentedControl
            label={t('fields.direction')}
            options={Object.keys(DEFAULT_PARTY_TYPES).map(value => ({
              value,
              label: t(`recordTypes.${value}`),
            }))}
            value={type}
            onChange={value => navigation.replace(FORM_ROUTES[value])}
          />
        )}
        <Card>
          <PartyFields form={form} canChangeType={!isPartyKnown} />
          <NumberField
            name="amount"
            variant="subtitle"
            label={t('fields.amount')}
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
              options={DRIVER_PAYMENT_KINDS.map(value => ({
                value,
                label: t(`entries.${value}`),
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
          <DateField name="date" label={t('fields.date')} />
          {type === 'collections' &&
            values.partyType === 'customer' &&
            values.method === 'cheque' && <ChequeFields form={form} />}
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
