import ChequeListScreen from './ChequeListScreen';

export default {Cheques: ChequeListScreen};
