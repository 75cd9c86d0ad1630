import {
  getTimeOfDay,
  listEditedFields,
  listRecordedFields,
} from '@yolkasa/books/figures/history';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CARD_PADDING,
  Column,
  IconBadge,
  Row,
  Text,
  Touchable,
} from '~components';
import {describeRecord} from '~components/records/describeRecord';
import useFormat from '~hooks/useFormat';
import {spacing} from '~theme';
import {joinDetails} from '~translations/formatter';
import ChangedFields from './ChangedFields';

const ACTION_BADGES = {
  create: {icon: Plus, tone: 'positive'},
  accrueSalaries: {icon: Plus, tone: 'positive'},
  update: {icon: Pencil, tone: 'info'},
  delete: {icon: Trash, tone: 'negative'},
  complete: {icon: Check, tone: 'positive'},
  cancel: {icon: Ban, tone: 'negative'},
  reopen: {icon: RotateCcw, tone: 'warning'},
  void: {icon: Ban, tone: 'negative'},
};

const describeAuthor = (user, t) =>
  user ? (user.email ?? t('history.deletedAccount')) : t('history.automatic');

/** With `hasSummary`, one line names the record. Without it, a creation or deletion lists all of its fields. */
const ChangeRow = ({books, change, hasSummary, onPress}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {type, action, before, after} = change;
  const Container = onPress ? Touchable : View;
  const summary =
    hasSummary && describeRecord(type, after ?? before, {books, t, format});
  const fieldNames = hasSummary
    ? listEditedFields(change)
    : listRecordedFields(change);

  return (
    <Container testID="change-row" style={styles.row} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconBadge {...ACTION_BADGES[action]} />
        <Column fill>
          <Row justify="space-between" align="flex-start">
            <Text variant="strong">
              {t(`history.actions.${action}`, {
                context: type,
                type: t(`recordTypes.${type}`),
              })}
            </Text>
            <Text variant="caption" color="muted" style={styles.time}>
              {getTimeOfDay(change.changedAt)}
            </Text>
          </Row>
          {summary && (
            <Text variant="caption">
              {joinDetails(summary.title, summary.subtitle)}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {describeAuthor(change.user, t)}
          </Text>
        </Column>
      </Row>
      {fieldNames.length > 0 && (
        <ChangedFields books={books} change={change} fieldNames={fieldNames} />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
  time: {flexShrink: 0},
});

export default ChangeRow;
