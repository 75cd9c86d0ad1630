import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CashBookScreen from '~screens/cash/CashBookScreen';
import HomeScreen from '~screens/home/HomeScreen';
import MoreScreen from '~screens/more/MoreScreen';
import {CustomerListScreen} from '~screens/parties/PartyListScreen';
import TripListScreen from '~screens/trips/TripListScreen';
import FloatingTabBar from './FloatingTabBar';
import {renderScreenLayout} from './renderScreenLayout';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <FloatingTabBar {...props} />;

const MainTabs = () => (
  <Tabs.Navigator
    screenOptions={{headerShown: false}}
    screenLayout={renderScreenLayout}
    tabBar={renderTabBar}>
    <Tabs.Screen name="Home" component={HomeScreen} />
    <Tabs.Screen name="Trips" component={TripListScreen} />
    <Tabs.Screen name="Customers" component={CustomerListScreen} />
    <Tabs.Screen name="Cash" component={CashBookScreen} />
    <Tabs.Screen name="More" component={MoreScreen} />
  </Tabs.Navigator>
);

export default MainTabs;
