import {getHomeSummary} from '@yolkasa/books/figures/homeSummary';
import Settings from 'lucide-react-native/icons/settings';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton, Screen, ScrollBody} from '~components';
import useBooks from '~hooks/useBooks';
import useToday from '~hooks/useToday';
import FloatingMicButton from '~screens/assistant/FloatingMicButton';
import SyncButton from '~screens/sync/SyncButton';
import BalanceCards from './BalanceCards';
import FirstSteps from './FirstSteps';
import HomeHeader from './HomeHeader';
import ListLinks from './ListLinks';
import QuickActions from './QuickActions';
import RecentTrips from './RecentTrips';
import ToDoList from './ToDoList';

// Lets the last card scroll above the floating mic.
const MIC_CLEARANCE = 90;

const HomeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const today = useToday();
  const summary = useMemo(() => getHomeSummary(books, today), [books, today]);
  const hasTrips = books.list('trips').length > 0;

  return (
    <Screen>
      <HomeHeader
        summary={summary}
        actions={
          <>
            <SyncButton />
            <IconButton
              icon={Settings}
              label={t('navigation.Settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <ScrollBody contentStyle={styles.content}>
        {!hasTrips && <FirstSteps books={books} />}
        <QuickActions />
        <BalanceCards summary={summary} />
        <ToDoList books={books} summary={summary} />
        {hasTrips && <RecentTrips books={books} />}
        <ListLinks />
      </ScrollBody>
      <FloatingMicButton />
    </Screen>
  );
};

const styles = StyleSheet.create({content: {paddingBottom: MIC_CLEARANCE}});

export default HomeScreen;
