import {useNavigation} from '@react-navigation/native';
import {getNextSalaryDate} from '@yolkasa/books/figures/salaryPreview';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {IconButton, ListRow, RECORD_ICONS, RowGroup} from '~components';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';

/** The settlement opens on the month in which `range` ends. */
const DriverLinks = ({driver, range}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const nextDate = getNextSalaryDate(driver, useToday());
  const driverId = driver.id;

  return (
    <RowGroup>
      <ListRow
        icon={RECORD_ICONS.salaries}
        title={t('fields.monthlySalary')}
        subtitle={
          nextDate
            ? t('salaries.next', {
                amount: format.money(driver.monthlySalary),
                date: format.day(nextDate),
              })
            : t('salaries.notAutomatic')
        }
        trailing={
          <IconButton
            icon={Plus}
            kind="secondary"
            label={t('salaries.new')}
            onPress={() =>
              navigation.navigate('SalaryForm', {
                prefill: {driverId, amount: driver.monthlySalary || null},
              })
            }
          />
        }
      />
      <ListRow
        hasChevron
        icon={CalendarCheck}
        title={t('parties.settlement.title')}
        subtitle={t('parties.settlement.hint')}
        onPress={() =>
          navigation.navigate('DriverSettlement', {driverId, day: range.to})
        }
      />
    </RowGroup>
  );
};

export default DriverLinks;
