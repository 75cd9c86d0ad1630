import {PayablesScreen, ReceivablesScreen} from './OpenBalancesScreen';

export default {
  Payables: PayablesScreen,
  Receivables: ReceivablesScreen,
};
