// The split of a customer's balance into not due and overdue. Tapping it shows the ageing.
import {AGEING_BUCKETS, getAgeing} from '@yolkasa/books/figures/ageing';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  DetailRow,
  Row,
  Sheet,
  SplitBar,
  Text,
  Touchable,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import {sizes, spacing} from '~theme';

const AgeingSheet = ({buckets, termDays, onClose}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const largest = Math.max(...Object.values(buckets));
  return (
    <Sheet title={t('parties.ageing.title')} onClose={onClose}>
      {AGEING_BUCKETS.map(({name}) => (
        <Column key={name} gap="xs">
          <DetailRow
            label={t(`parties.ageing.${name}`)}
            value={format.money(buckets[name])}
            color={buckets[name] === 0 ? 'muted' : 'text'}
            testID={`ageing-${name}`}
          />
          <SplitBar
            parts={[
              {
                value: buckets[name],
                color: name === 'notDue' ? 'headerBar' : 'accent',
              },
              {value: largest - buckets[name], color: 'well'},
            ]}
          />
        </Column>
      ))}
      <Text variant="caption" color="muted">
        {t('parties.ageing.explanation', {count: termDays})}
      </Text>
    </Sheet>
  );
};

const AgeingSummary = ({customerId, children}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {notDue, overdue, buckets} = useMemo(
    () => getAgeing(books, customerId, today),
    [books, customerId, today],
  );

  return (
    <>
      <Touchable
        accessibilityHint={t('parties.ageing.title')}
        style={styles.summary}
        onPress={() => setIsSheetOpen(true)}>
        <Column style={styles.figure}>{children}</Column>
        <SplitBar
          parts={[
            {value: notDue, color: 'headerBar'},
            {value: overdue, color: 'accent'},
          ]}
        />
        <Row wrap justify="space-between">
          <Text variant="caption" color="onHeaderMuted">
            {t('parties.notDueAmount', {amount: format.money(notDue)})}
          </Text>
          {overdue > 0 ? (
            <Text variant="captionStrong" color="accent">
              {t('parties.overdueAmount', {amount: format.money(overdue)})}
            </Text>
          ) : (
            <Text variant="caption" color="onHeaderMuted">
              {t('parties.nothingOverdue')}
            </Text>
          )}
        </Row>
      </Touchable>
      {isSheetOpen && (
        <AgeingSheet
          buckets={buckets}
          termDays={books.get('customers', customerId).termDays}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

// The bar runs on under the edit button that stands beside the figure.
const EDIT_BUTTON_WIDTH = sizes.touchTarget + spacing.sm;

const styles = StyleSheet.create({
  summary: {gap: 6, marginRight: -EDIT_BUTTON_WIDTH},
  figure: {marginRight: EDIT_BUTTON_WIDTH},
});

export default AgeingSummary;
