import CustomerFormScreen from './CustomerFormScreen';
import DebitFormScreen from './DebitFormScreen';
import DriverFormScreen from './DriverFormScreen';
import {DriverListScreen, SupplierListScreen} from './PartyListScreen';
import DriverSettlementScreen from './statement/DriverSettlementScreen';
import {StatementDocumentScreen} from './statement/StatementDocumentScreen';
import StatementScreen from './statement/StatementScreen';
import SupplierFormScreen from './SupplierFormScreen';

export default {
  Drivers: DriverListScreen,
  Suppliers: SupplierListScreen,
  CustomerForm: CustomerFormScreen,
  DriverForm: DriverFormScreen,
  SupplierForm: SupplierFormScreen,
  Statement: StatementScreen,
  StatementDocument: StatementDocumentScreen,
  DriverSettlement: DriverSettlementScreen,
  DebitForm: DebitFormScreen,
};
