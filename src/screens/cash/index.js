import CashBookDocumentScreen from './CashBookDocumentScreen';
import CashCountScreen from './CashCountScreen';
import CashEntryFormScreen from './CashEntryFormScreen';

export default {
  CashEntryForm: CashEntryFormScreen,
  CashCount: CashCountScreen,
  CashBookDocument: CashBookDocumentScreen,
};
