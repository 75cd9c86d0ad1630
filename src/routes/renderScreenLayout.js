// Home shows before the books have loaded. Any screen that is opened meanwhile waits for them.
import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '~components';
import {useIsLoadingBooks} from '~hooks/useSyncStatus';
import LoadingIndicator from '~screens/startup/LoadingIndicator';

const ROUTES_WITHOUT_BOOKS = ['Tabs', 'Home'];

const LoadingScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.loading')} />
      <LoadingIndicator />
    </Screen>
  );
};

const BooksGate = ({children}) =>
  useIsLoadingBooks() ? <LoadingScreen /> : children;

/** The `screenLayout` of the navigators whose screens read the books. */
export const renderScreenLayout = ({route, children}) =>
  ROUTES_WITHOUT_BOOKS.includes(route.name) ? (
    children
  ) : (
    <BooksGate>{children}</BooksGate>
  );
