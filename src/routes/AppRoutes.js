// Chooses the screens for the session: signed out, without a business, downloading, or the app proper.
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import useSession from '~hooks/useSession';
import {useIsDownloading} from '~hooks/useSyncStatus';
import {onboardingScreens, signedOutScreens} from '~screens/auth';
import DownloadScreen from '~screens/startup/DownloadScreen';
import {useTheme} from '~theme';
import {featureScreens} from './featureScreens';
import MainTabs from './MainTabs';
import {renderScreenLayout} from './renderScreenLayout';

const Stack = createNativeStackNavigator();

/** `screens` maps route names to components. The first is the initial route. */
const ScreenStack = ({screens, screenLayout}) => {
  const {colors, scheme} = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{headerShown: false}}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const BusinessRoutes = () =>
  useIsDownloading() ? (
    <DownloadScreen />
  ) : (
    <ScreenStack
      screens={{Tabs: MainTabs, ...featureScreens}}
      screenLayout={renderScreenLayout}
    />
  );

const AppRoutes = () => {
  const {session} = useSession();
  if (!session) {
    return <ScreenStack key="signedOut" screens={signedOutScreens} />;
  }
  return session.businessId ? (
    <BusinessRoutes />
  ) : (
    <ScreenStack key="onboarding" screens={onboardingScreens} />
  );
};

export default AppRoutes;
