import {countDaysBetween} from '@yolkasa/books/days';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  CARD_PADDING,
  ListRow,
  METHOD_ICONS,
  Row,
} from '~components';
import useChanges from '~hooks/useChanges';
import useFeedback from '~hooks/useFeedback';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import useToday from '~hooks/useToday';
import {spacing} from '~theme';
import {joinDetails} from '~translations/formatter';

function describeState({chequeStatus, dueDate, settledOn}, {t, format, today}) {
  if (chequeStatus !== 'held') {
    return {
      tone: chequeStatus === 'cleared' ? 'positive' : 'negative',
      text: format.day(settledOn),
    };
  }
  const count = countDaysBetween(today, dueDate);
  if (count < 0) {
    return {tone: 'negative', text: t('common.daysOverdue', {count: -count})};
  }
  return count <= 1
    ? {tone: 'warning', text: format.relativeDay(dueDate)}
    : {tone: 'info', text: t('common.inDays', {count})};
}

const ChequeCard = ({books, cheque}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openRecord = useOpenRecord();
  const {showDialog} = useFeedback();
  const {updateRecord} = useChanges();
  const {tone, text} = describeState(cheque, {t, format, today});
  const name = books.get('customers', cheque.partyId)?.title;

  const saveStatus = (chequeStatus, toastOptions) =>
    updateRecord(
      'collections',
      cheque.id,
      {chequeStatus},
      t(`cheques.marked.${chequeStatus}`),
      toastOptions,
    );
  const settleCheque = status =>
    saveStatus(status, {
      actionLabel: t('common.undo'),
      onAction: () => saveStatus('held'),
    });

  async function confirmBounce() {
    const isConfirmed = await showDialog({
      title: t('cheques.bounceTitle'),
      message: t('cheques.bounceMessage', {
        name,
        amount: format.money(cheque.amount),
      }),
      actions: [
        {label: t('cheques.confirmBounce'), value: true, kind: 'danger'},
      ],
    });
    return isConfirmed && settleCheque('bounced');
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={METHOD_ICONS.cheque}
        tone={tone}
        title={name}
        subtitle={joinDetails(
          t('cheques.due', {date: format.day(cheque.dueDate)}),
          cheque.note,
        )}
        value={format.money(cheque.amount)}
        caption={text}
        captionColor={tone}
        isPending={books.isPending('collections', cheque.id)}
        onPress={() => openRecord('collections', cheque.id)}
      />
      {cheque.chequeStatus === 'held' && (
        <Row style={styles.actions}>
          <Button
            compact
            flex={1}
            kind="secondary"
            icon={X}
            label={t('cheques.statuses.bounced')}
            onPress={confirmBounce}
          />
          <Button
            compact
            flex={1}
            kind="outline"
            icon={Check}
            label={t('cheques.statuses.cleared')}
            onPress={() => settleCheque('cleared')}
          />
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginBottom: spacing.md,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
  },
  actions: {paddingHorizontal: CARD_PADDING, paddingBottom: spacing.sm},
});

export default ChequeCard;
