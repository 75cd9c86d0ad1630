import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton, Screen, ScrollBody} from '~components';
import useBooks from '~hooks/useBooks';
import useHomeSummary from '~hooks/useHomeSummary';
import FloatingMicButton from '~screens/assistant/FloatingMicButton';
import LoadingIndicator from '~screens/startup/LoadingIndicator';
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
  const summary = useHomeSummary(books);
  const hasTrips = summary.usedRecordTypes.includes('trips');

  return (
    <Screen>
      <HomeHeader
        summary={summary}
        actions={
          <>
            {books && <SyncButton />}
            <IconButton
              icon={Settings}
              label={t('navigation.Settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <ScrollBody contentStyle={styles.content}>
        {!hasTrips && <FirstSteps summary={summary} />}
        <QuickActions />
        <BalanceCards summary={summary} />
        {books ? (
          <>
            <ToDoList books={books} summary={summary} />
            {hasTrips && <RecentTrips books={books} />}
            <ListLinks />
          </>
        ) : (
          <LoadingIndicator />
        )}
      </ScrollBody>
      <FloatingMicButton />
    </Screen>
  );
};

const styles = StyleSheet.create({content: {paddingBottom: MIC_CLEARANCE}});

export default HomeScreen;
