// The text equivalent of PeriodChart.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useFormat from '~hooks/useFormat';
import {radii, spacing, useTheme} from '~theme';
import {formatPeriod} from './reportLabels';
import ReportRow from './ReportRow';

const PeriodTable = ({group, periods, selectedPeriod, onSelect}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors} = useTheme();
  return (
    <View role="radiogroup">
      {[...periods].reverse().map(period => (
        <ReportRow
          key={period.from}
          role="radio"
          aria-checked={period === selectedPeriod}
          label={formatPeriod(group, period, format)}
          amount={period.net}
          amountColor={period.net < 0 ? 'negative' : 'text'}
          captions={['income', 'expense'].map(
            kind => `${t(`common.${kind}`)} ${format.money(period[kind])}`,
          )}
          style={[
            styles.row,
            period === selectedPeriod && {backgroundColor: colors.well},
          ]}
          onPress={() => onSelect(period)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    gap: 0,
    borderRadius: radii.input,
  },
});

export default PeriodTable;
