import {getEarlierDay, PERIOD_GROUPS} from '@yolkasa/books/days';
import Calendar from 'lucide-react-native/icons/calendar';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {
  CARD_PADDING,
  EmptyView,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollBody,
  SegmentedControl,
  useDatePicker,
} from '~components';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import {DESTINATION_ICONS} from '~routes/destinations';
import {FORM_ROUTES} from '~routes/recordRoutes';
import {spacing} from '~theme';
import BreakdownCards from './BreakdownCards';
import ChartCard from './ChartCard';
import {countFittingPeriods} from './PeriodChart';
import usePeriodReport from './usePeriodReport';
import VehicleProfitCard from './VehicleProfitCard';

function formatChartRange(group, periods, format) {
  const [{from}] = periods;
  const {to} = periods.at(-1);
  return group === 'month'
    ? [from, to].map(day => format.dayPattern(day, 'LLL yyyy')).join(' – ')
    : format.dayRange({from, to});
}

/** The optional params `group` and `day` choose the first period shown. */
const ReportsScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const chartWidth =
    useWindowDimensions().width - 2 * (spacing.lg + CARD_PADDING);
  const [group, setGroup] = useState(route.params?.group ?? 'month');
  const [chosenDay, setChosenDay] = useState(route.params?.day);
  const day = getEarlierDay(chosenDay ?? today, today);
  const {range, report, periods, selectedPeriod} = usePeriodReport({
    group,
    day,
    lastChartDay: today,
    periodCount: countFittingPeriods(chartWidth),
  });
  const {datePicker, openDatePicker} = useDatePicker({
    label: t('reports.goToDate'),
    value: day,
    onChange: setChosenDay,
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.Reports')}
        subtitle={formatChartRange(group, periods, format)}
        actions={
          <>
            <IconButton
              icon={Calendar}
              label={t('reports.goToDate')}
              onPress={openDatePicker}
            />
            <IconButton
              icon={Share2}
              label={t('common.share')}
              onPress={() =>
                navigation.navigate('ReportDocument', {group, day})
              }
            />
          </>
        }
      />
      <ScrollBody>
        <SegmentedControl
          label={t('reports.period')}
          options={PERIOD_GROUPS.map(value => ({
            value,
            label: t(`reports.groups.${value}`),
          }))}
          value={group}
          onChange={setGroup}
        />
        <ChartCard
          group={group}
          periods={periods}
          selectedPeriod={selectedPeriod}
          chartWidth={chartWidth}
          onSelect={period => setChosenDay(period.to)}
        />
        {report.isEmpty ? (
          <EmptyView
            icon={DESTINATION_ICONS.Reports}
            tone="neutral"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
            actionLabel={t('reports.noEntries.income.action')}
            onAction={() => navigation.navigate(FORM_ROUTES.trips)}
          />
        ) : (
          <>
            <VehicleProfitCard report={report} range={range} />
            <BreakdownCards report={report} range={range} />
          </>
        )}
      </ScrollBody>
      {datePicker}
    </Screen>
  );
};

export default ReportsScreen;
