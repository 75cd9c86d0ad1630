// The icon of each top-level route. Its label is the translation `navigation.<route>`.
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Menu from 'lucide-react-native/icons/menu';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import UsersRound from 'lucide-react-native/icons/users-round';
import {METHOD_ICONS, RECORD_ICONS} from '~components';

export const DESTINATION_ICONS = {
  Home: LayoutGrid,
  Trips: RECORD_ICONS.trips,
  Customers: UsersRound,
  Cash: RECORD_ICONS['cash-entries'],
  More: Menu,
  Invoices: RECORD_ICONS.invoices,
  Cheques: METHOD_ICONS.cheque,
  Vehicles: RECORD_ICONS.vehicles,
  Fuel: RECORD_ICONS.fuel,
  Drivers: RECORD_ICONS.drivers,
  Suppliers: RECORD_ICONS.suppliers,
  Expenses: RECORD_ICONS.expenses,
  Reports: ChartColumn,
  Assistant: Mic,
  Members: UserRoundCog,
  Settings,
};
