import {getEarlierDay, getPeriod} from '@yolkasa/books/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Row, Text} from '~components';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import SettlementSummary from './SettlementSummary';
import {StatementDocument} from './StatementDocumentScreen';

const renderSummary = activity => <SettlementSummary activity={activity} />;

/** Route params: `driverId`, and optionally a `day` in the month to open. */
const DriverSettlementScreen = ({route}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {driverId, day = today} = route.params;
  const [range, setRange] = useState(() =>
    getPeriod('month', getEarlierDay(day, today)),
  );
  const stepMonth = offset => setRange(getPeriod('month', range.from, offset));

  return (
    <StatementDocument
      title={t('parties.settlement.title')}
      partyType="driver"
      partyId={driverId}
      range={range}
      renderSummary={renderSummary}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          kind="secondary"
          label={t('parties.settlement.previousMonth')}
          onPress={() => stepMonth(-1)}
        />
        <Text variant="section">
          {format.dayPattern(range.from, 'LLLL yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          kind="secondary"
          label={t('parties.settlement.nextMonth')}
          disabled={range.to >= today}
          onPress={() => stepMonth(1)}
        />
      </Row>
    </StatementDocument>
  );
};

export default DriverSettlementScreen;
