// The selected period's totals above the chart, with the controls that move through time.
import {useNavigation} from '@react-navigation/native';
import {getPeriod} from '@yolkasa/books/days';
import {MIN_DAY} from '@yolkasa/books/limits';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  IconButton,
  Money,
  Pill,
  Row,
  SectionHeading,
  Text,
  Touchable,
} from '~components';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import {sizes, spacing} from '~theme';
import LegendSwatch from './LegendSwatch';
import PeriodChart from './PeriodChart';
import PeriodTable from './PeriodTable';
import {formatPeriod} from './reportLabels';

const LegendItem = ({kind, period}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {from, to} = period;
  return (
    <Touchable
      style={styles.legendItem}
      onPress={() => navigation.navigate('PeriodEntries', {kind, from, to})}>
      <Row gap="xs">
        <LegendSwatch kind={kind} />
        <Text variant="caption" color="muted">
          {t(`common.${kind}`)}
        </Text>
      </Row>
      <Money amount={period[kind]} testID={`report-${kind}`} />
    </Touchable>
  );
};

const ChartCard = ({group, periods, selectedPeriod, chartWidth, onSelect}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [showsTable, setShowsTable] = useState(false);
  const {from, to, net} = selectedPeriod;
  const gainTone = net > 0 ? 'positive' : 'neutral';
  const PeriodView = showsTable ? PeriodTable : PeriodChart;

  return (
    <Card gap="xs">
      <SectionHeading title={formatPeriod(group, selectedPeriod, format)}>
        <Pill
          label={t('reports.netAmount', {amount: format.money(net)})}
          tone={net < 0 ? 'negative' : gainTone}
        />
      </SectionHeading>
      <Row wrap gap="xl">
        <LegendItem kind="income" period={selectedPeriod} />
        <LegendItem kind="expense" period={selectedPeriod} />
      </Row>
      <PeriodView
        group={group}
        periods={periods}
        selectedPeriod={selectedPeriod}
        width={chartWidth}
        onSelect={onSelect}
      />
      <Row style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          kind="secondary"
          label={t(`reports.previous.${group}`)}
          disabled={from <= MIN_DAY}
          onPress={() => onSelect(getPeriod(group, from, -1))}
        />
        <Button
          compact
          flex={1}
          kind="plain"
          label={t(showsTable ? 'reports.showChart' : 'reports.showTable')}
          onPress={() => setShowsTable(!showsTable)}
        />
        <IconButton
          icon={ChevronRight}
          kind="secondary"
          label={t(`reports.next.${group}`)}
          disabled={to >= today}
          onPress={() => onSelect(getPeriod(group, from, 1))}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  legendItem: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  controls: {marginTop: spacing.xs},
});

export default ChartCard;
