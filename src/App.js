// The app's providers. The entry point hands in the `device` adapters and the `api` client.
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider, useDispatch, useSelector} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import useDevice from '~hooks/useDevice';
import {DependenciesContext} from '~providers/contexts';
import FeedbackProvider from '~providers/FeedbackProvider';
import FormatProvider from '~providers/FormatProvider';
import PreferencesProvider from '~providers/PreferencesProvider';
import ReplicaProvider from '~providers/ReplicaProvider';
import TodayProvider from '~providers/TodayProvider';
import {createAppStore} from '~redux/appStore';
import AppRoutes from '~routes/AppRoutes';
import {restoreSession} from '~services/session';

/** Keeps the splash up until the keychain has been read. */
const SessionGate = ({children}) => {
  const dispatch = useDispatch();
  const {hideSplash} = useDevice();
  const isRestored = useSelector(state => state.session.isRestored);

  useEffect(() => {
    dispatch(restoreSession()).then(hideSplash);
  }, [dispatch, hideSplash]);

  return isRestored ? children : null;
};

const App = ({device, api}) => {
  const [dependencies] = useState({device, api});
  const [{store, persistor}] = useState(() => createAppStore(dependencies));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <DependenciesContext value={dependencies}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <SessionGate>
                <PreferencesProvider>
                  <TodayProvider>
                    <FormatProvider>
                      <FeedbackProvider>
                        <ReplicaProvider>
                          <AppRoutes />
                        </ReplicaProvider>
                      </FeedbackProvider>
                    </FormatProvider>
                  </TodayProvider>
                </PreferencesProvider>
              </SessionGate>
            </PersistGate>
          </Provider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
