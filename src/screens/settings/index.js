import {withPermission} from '~components/access/withPermission';
import BusinessDetailsScreen from './BusinessDetailsScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import DeleteBusinessScreen from './DeleteBusinessScreen';
import InvoiceSettingsScreen from './InvoiceSettingsScreen';
import SettingsScreen from './SettingsScreen';

export default {
  Settings: SettingsScreen,
  BusinessDetails: withPermission('editBusiness', BusinessDetailsScreen),
  InvoiceSettings: withPermission('editBusiness', InvoiceSettingsScreen),
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteBusiness: withPermission('deleteBusiness', DeleteBusinessScreen),
};
