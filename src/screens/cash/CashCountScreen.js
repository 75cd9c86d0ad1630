// Takes the cash that is really in the box and records the difference as an entry.
import {
  getCashBalance,
  getCountDifference,
} from '@yolkasa/books/figures/cashBook';
import {hasOpeningCash} from '@yolkasa/books/figures/openingCash';
import {cashCountSchema} from '@yolkasa/books/records/cashEntries';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  DetailRow,
  Form,
  Notice,
  NumberField,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SubmitBar,
} from '~components';
import useBooks from '~hooks/useBooks';
import useChanges from '~hooks/useChanges';
import useFeedback from '~hooks/useFeedback';
import useForm from '~hooks/useForm';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';

const SURPLUS_REASONS = ['opening', 'other'];

function getOutcome({amount, reason, direction}) {
  if (amount === 0) {
    return 'matches';
  }
  return reason === 'opening' ? reason : direction;
}

const CashCountScreen = ({navigation}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const today = useToday();
  const {showToast} = useFeedback();
  const {saveChange} = useChanges();
  const [surplusReason, setSurplusReason] = useState('opening');

  // Until opening cash is entered, a surplus is more likely that cash than income.
  const canBeOpeningCash = ({direction}) =>
    direction === 'in' && !hasOpeningCash(books);

  function getDifference(countedAmount) {
    const difference = getCountDifference(books, countedAmount);
    return canBeOpeningCash(difference)
      ? {...difference, reason: surplusReason}
      : difference;
  }

  async function saveCount({countedAmount}) {
    const fields = {
      ...getDifference(countedAmount),
      date: today,
      note: t('cash.count.note', {amount: format.money(countedAmount)}),
    };
    if (fields.amount === 0) {
      showToast(t('cash.count.outcomes.matches'));
    } else if (
      !(await saveChange(
        {type: 'cash-entries', action: 'create', fields},
        t('cash.count.saved'),
      ))
    ) {
      return;
    }
    navigation.popTo('Tabs');
  }

  const form = useForm({
    schema: cashCountSchema,
    initialValues: {countedAmount: null},
    onSubmit: saveCount,
  });
  const {countedAmount} = form.values;
  const difference =
    typeof countedAmount === 'number' ? getDifference(countedAmount) : null;

  return (
    <Screen>
      <ScreenHeader
        title={t('cash.count.title')}
        subtitle={format.dayHeading(today)}
      />
      <Form form={form}>
        <Card>
          <DetailRow
            label={t('cash.count.booksSay')}
            value={format.money(getCashBalance(books))}
          />
          <NumberField
            autoFocus
            name="countedAmount"
            variant="subtitle"
            label={t('cash.count.counted')}
            hint={t('cash.count.hint')}
          />
          {difference && canBeOpeningCash(difference) && (
            <SegmentedControl
              label={t('fields.reason')}
              options={SURPLUS_REASONS.map(value => ({
                value,
                label: t(`cashReasons.${value}.in`),
              }))}
              value={surplusReason}
              onChange={setSurplusReason}
            />
          )}
        </Card>
        {difference && (
          <Notice
            tone={
              difference.amount > 0 && difference.reason === 'other'
                ? 'warning'
                : 'positive'
            }
            message={t(`cash.count.outcomes.${getOutcome(difference)}`, {
              amount: format.money(difference.amount),
            })}
          />
        )}
      </Form>
      <SubmitBar form={form} label={t('cash.count.save')} />
    </Screen>
  );
};

export default CashCountScreen;
