import {getDraftTripProfit} from '@yolkasa/books/figures/tripProfit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomBar, Button, FormError, Row} from '~components';
import useBooks from '~hooks/useBooks';
import {CostSplitBar, ProfitFigures} from '../ProfitSummary';

const MemoizedButton = memo(Button);

const ProfitBar = ({form}) => {
  const {t} = useTranslation();
  const {values, record} = form;
  // The pay fixed at completion holds only for the same driver.
  const driverPay =
    record && record.driverId === values.driverId ? record.driverPay : null;
  const profit = getDraftTripProfit(useBooks(), {...values, driverPay});

  return (
    <BottomBar>
      <FormError form={form} />
      <CostSplitBar profit={profit} />
      <Row gap="md">
        <ProfitFigures fill profit={profit} />
        <MemoizedButton
          label={t('trips.save')}
          isLoading={form.isSubmitting}
          style={styles.save}
          onPress={form.submit}
        />
      </Row>
    </BottomBar>
  );
};

const styles = StyleSheet.create({save: {minWidth: '38%', maxWidth: '48%'}});

export default ProfitBar;
