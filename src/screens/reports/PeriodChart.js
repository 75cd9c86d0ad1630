// Pairs of income and expense bars. Each period's whole column is one button.
import {getChartAxis} from '@yolkasa/books/figures/reportChart';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {Text, Touchable} from '~components';
import useFormat from '~hooks/useFormat';
import {fonts, radii, sizes, spacing, typography, useTheme} from '~theme';
import {formatAxisTick, formatPeriod} from './reportLabels';

export const BAR_COLORS = {income: 'selected', expense: 'accent'};
export const MAX_PERIOD_COUNT = 6;

const AXIS_WIDTH = 40;
const PLOT_HEIGHT = 150;
const PLOT_TOP = spacing.sm;
const LABEL_HEIGHT = 24;
const BAR_WIDTH = 14;
const BAR_GAP = 3;
const BAR_RADIUS = 4;

/** Returns how many periods fit in `width` with a full touch target each. */
export const countFittingPeriods = width =>
  Math.max(
    1,
    Math.min(
      Math.floor((width - AXIS_WIDTH) / sizes.touchTarget),
      MAX_PERIOD_COUNT,
    ),
  );

const Bars = ({periods, axis, plotWidth}) => {
  const {colors} = useTheme();
  const pairGap = plotWidth / periods.length - 2 * BAR_WIDTH - BAR_GAP;
  const bars = periods.flatMap(({income, expense}) => [
    {value: income, frontColor: colors[BAR_COLORS.income], spacing: BAR_GAP},
    {value: expense, frontColor: colors[BAR_COLORS.expense], spacing: pairGap},
  ]);
  // A margin centres the pairs in their columns, since a browser applies `initialSpacing` twice.
  return (
    <View style={{marginLeft: pairGap / 2}}>
      <BarChart
        disablePress
        disableScroll
        hideYAxisText
        data={bars}
        width={plotWidth - pairGap}
        height={PLOT_HEIGHT}
        maxValue={axis.maxAmount}
        noOfSections={axis.tickLiras.length - 1}
        barWidth={BAR_WIDTH}
        barBorderTopLeftRadius={BAR_RADIUS}
        barBorderTopRightRadius={BAR_RADIUS}
        initialSpacing={0}
        endSpacing={0}
        rulesColor={colors.border}
        xAxisColor={colors.border}
        xAxisLabelsHeight={0}
        yAxisExtraHeight={PLOT_TOP}
        yAxisLabelWidth={0}
        yAxisThickness={0}
      />
    </View>
  );
};

/** `periods` comes from listChartPeriods, and `selectedPeriod` is one of them. Without `onSelect` it is a picture. */
const PeriodChart = ({group, periods, selectedPeriod, width, onSelect}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors} = useTheme();
  const axis = getChartAxis(periods);
  const plotWidth = width - AXIS_WIDTH;
  const columnWidth = plotWidth / periods.length;

  const renderColumn = period => {
    const isSelected = period === selectedPeriod;
    const label = (
      <Text
        variant="tab"
        color={isSelected ? 'text' : 'muted'}
        allowFontScaling={false}
        style={isSelected ? styles.selectedLabel : styles.label}>
        {format.dayPattern(period.from, group === 'month' ? 'LLL' : 'd MMM')}
      </Text>
    );
    return onSelect ? (
      <Touchable
        key={period.from}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('reports.periodSummary', {
          period: formatPeriod(group, period, format),
          income: format.money(period.income),
          expense: format.money(period.expense),
        })}
        style={styles.column}
        onPress={() => onSelect(period)}>
        {label}
      </Touchable>
    ) : (
      <View key={period.from} style={styles.column}>
        {label}
      </View>
    );
  };

  return (
    <View style={[styles.chart, {width}]}>
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={styles.drawing}>
        <View style={styles.axis}>
          {axis.tickLiras.map(lira => (
            <Text
              key={lira}
              variant="tab"
              color="muted"
              allowFontScaling={false}
              style={styles.label}>
              {formatAxisTick(lira, {t, format})}
            </Text>
          ))}
        </View>
        <View
          style={[
            styles.highlight,
            {
              left: AXIS_WIDTH + periods.indexOf(selectedPeriod) * columnWidth,
              width: columnWidth,
              backgroundColor: colors.well,
            },
          ]}
        />
        <View style={styles.plot} testID="report-bars">
          <Bars periods={periods} axis={axis} plotWidth={plotWidth} />
        </View>
      </View>
      <View
        role={onSelect && 'radiogroup'}
        style={[styles.plot, styles.columns]}>
        {periods.map(renderColumn)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {height: PLOT_TOP + PLOT_HEIGHT + LABEL_HEIGHT},
  drawing: {flex: 1, overflow: 'hidden', pointerEvents: 'none'},
  axis: {
    position: 'absolute',
    top: PLOT_TOP - typography.tab.lineHeight / 2,
    height: PLOT_HEIGHT + typography.tab.lineHeight,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  highlight: {
    position: 'absolute',
    top: PLOT_TOP,
    height: PLOT_HEIGHT,
    borderTopLeftRadius: radii.input,
    borderTopRightRadius: radii.input,
  },
  plot: {position: 'absolute', top: 0, right: 0, bottom: 0, left: AXIS_WIDTH},
  columns: {flexDirection: 'row'},
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  label: {fontFamily: fonts.regular},
  selectedLabel: {fontFamily: fonts.semiBold},
});

export default PeriodChart;
