import PeriodEntriesScreen from './PeriodEntriesScreen';
import ReportDocumentScreen from './ReportDocumentScreen';
import ReportsScreen from './ReportsScreen';
import VehicleProfitsScreen from './VehicleProfitsScreen';

export default {
  PeriodEntries: PeriodEntriesScreen,
  ReportDocument: ReportDocumentScreen,
  Reports: ReportsScreen,
  VehicleProfits: VehicleProfitsScreen,
};
