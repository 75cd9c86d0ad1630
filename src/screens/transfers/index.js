import {CollectionFormScreen, PaymentFormScreen} from './TransferFormScreen';

export default {
  CollectionForm: CollectionFormScreen,
  PaymentForm: PaymentFormScreen,
};
