import {MAX_AMOUNT} from '@yolkasa/books/limits';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  BottomBar,
  Button,
  Column,
  FormError,
  MoneyFigure,
  Notice,
  Row,
  Text,
} from '~components';
import useFormat from '~hooks/useFormat';
import useSyncStatus from '~hooks/useSyncStatus';

// The form has validated the lines, so the server refuses one only when its trip has changed.
const isTripRejection = error =>
  error?.status !== undefined &&
  Object.keys(error.fields ?? {}).some(path => path.startsWith('lines.'));

/** Returns true once the phone has been offline with the network `error` and is online again. */
function useHasReconnected(error, isOnline) {
  const [offlineError, setOfflineError] = useState(null);
  if (!isOnline && error !== offlineError) {
    setOfflineError(error);
  }
  return isOnline && error?.code === 'network' && error === offlineError;
}

const IssueNotice = ({form}) => {
  const {t} = useTranslation();
  const {isOnline} = useSyncStatus();
  const error = form.formError;
  const hasReconnected = useHasReconnected(error, isOnline);

  if (error?.fields?.lines?.code === 'required') {
    return <Notice tone="negative" message={t('invoices.linesRequired')} />;
  }
  if (isTripRejection(error)) {
    return <Notice tone="negative" message={t('invoices.tripsChanged')} />;
  }
  if (hasReconnected) {
    return <Notice message={t('invoices.backOnline')} />;
  }
  if (error ? error.code === 'network' : !isOnline) {
    return (
      <>
        <Notice
          tone={error ? 'negative' : 'warning'}
          icon={CloudOff}
          message={t('errors.network')}
        />
        {error && (
          <Text variant="caption" color="muted">
            {t('invoices.draftKept')}
          </Text>
        )}
      </>
    );
  }
  return <FormError form={form} />;
};

/** `totals` is null when they exceed MAX_AMOUNT. */
const IssueBar = ({form, totals}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <BottomBar>
      <IssueNotice form={form} />
      <Row gap="md">
        <Column fill>
          <Text variant="label" color="muted">
            {t('invoices.payable')}
          </Text>
          {totals ? (
            <MoneyFigure
              amount={totals.payable}
              variant="figure"
              testID="invoice-payable"
            />
          ) : (
            <Text variant="label" color="negative" role="alert">
              {t('invoices.totalTooLarge', {amount: format.money(MAX_AMOUNT)})}
            </Text>
          )}
        </Column>
        <Button
          label={t('invoices.issue')}
          isLoading={form.isSubmitting}
          disabled={!totals}
          style={styles.issue}
          onPress={form.submit}
        />
      </Row>
    </BottomBar>
  );
};

const styles = StyleSheet.create({issue: {minWidth: '38%', maxWidth: '48%'}});

export default IssueBar;
