import {getDashboard} from '@yolkasa/books/figures/dashboard';
import Settings from 'lucide-react-native/icons/settings';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BrandMark,
  HeaderFigure,
  HeaderStat,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import SyncButton from '~screens/sync/SyncButton';
import {joinDetails} from '~translations/formatter';
import BalanceCards from './BalanceCards';
import FirstSteps from './FirstSteps';
import QuickActions from './QuickActions';

const HomeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const today = useToday();
  const dashboard = useMemo(() => getDashboard(books, today), [books, today]);

  return (
    <Screen>
      <ScreenHeader
        title="Yolkasa"
        leading={<BrandMark size={28} />}
        actions={
          <>
            <SyncButton />
            <IconButton
              icon={Settings}
              label={t('navigation.Settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }>
        <HeaderFigure
          label={joinDetails(t('home.netThisMonth'), format.month(today))}
          amount={dashboard.net}
          testID="home-net"
        />
        <Row wrap gap="xxl">
          <HeaderStat
            label={t('common.income')}
            amount={dashboard.income}
            testID="home-income"
          />
          <HeaderStat
            label={t('common.expense')}
            amount={dashboard.expense}
            testID="home-expense"
          />
        </Row>
      </ScreenHeader>
      <ScrollBody>
        <QuickActions />
        <BalanceCards dashboard={dashboard} />
        <FirstSteps />
      </ScrollBody>
    </Screen>
  );
};

export default HomeScreen;
