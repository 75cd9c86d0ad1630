import {previewCashBalance} from '@yolkasa/books/figures/cashBook';
import {
  CASH_DIRECTIONS,
  CASH_REASONS,
} from '@yolkasa/books/records/cashEntries';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  DateField,
  DetailRow,
  Form,
  NumberField,
  RecordActions,
  Screen,
  ScreenHeader,
  SubmitBar,
  TextField,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';

const DIRECTION_ICONS = {in: ArrowDownLeft, out: ArrowUpRight};

const CashEntryFormScreen = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useRecordForm({
    type: 'cash-entries',
    defaults: {date: useToday(), direction: 'in'},
    savedMessage: t('cash.saved'),
  });
  const {values, record} = form;
  const {direction, reason} = values;
  const cashAfter = previewCashBalance(useBooks(), values, record);
  const reasons = CASH_REASONS.filter(
    value => value !== 'opening' || direction === 'in' || value === reason,
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(record ? 'cash.editEntry' : 'recordTypes.cash-entries')}
      />
      <Form form={form}>
        <Card>
          <ChoiceField
            name="direction"
            label={t('fields.direction')}
            options={CASH_DIRECTIONS.map(value => ({
              value,
              label: t(`cash.directions.${value}`),
              icon: DIRECTION_ICONS[value],
            }))}
            onValueChange={() =>
              reason === 'opening' && form.setValues({reason: null})
            }
          />
          <NumberField
            name="amount"
            variant="subtitle"
            label={t('fields.amount')}
            autoFocus={!record}
          />
          <ChoiceField
            name="reason"
            label={t('fields.reason')}
            options={reasons.map(value => ({
              value,
              label: t(`cashReasons.${value}.${direction}`),
            }))}
            hint={
              reason &&
              t(
                reason === 'other'
                  ? `cash.reasonHints.${direction}`
                  : 'cash.reasonHints.transfer',
              )
            }
          />
        </Card>
        <Card>
          <DateField name="date" label={t('fields.date')} />
          <TextField name="note" label={t('fields.note')} />
        </Card>
        <RecordActions
          form={form}
          deleteTitle={t('cash.deleteTitle')}
          deleteMessage={t('cash.deleteMessage')}
        />
      </Form>
      <SubmitBar form={form} label={t('cash.save')}>
        <DetailRow
          label={t(cashAfter < 0 ? 'cash.afterBelowZero' : 'cash.after')}
          value={format.money(cashAfter)}
          color={cashAfter < 0 ? 'negative' : 'text'}
        />
      </SubmitBar>
    </Screen>
  );
};

export default CashEntryFormScreen;
