import BadgeTurkishLira from 'lucide-react-native/icons/badge-turkish-lira';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Fuel from 'lucide-react-native/icons/fuel';
import Gavel from 'lucide-react-native/icons/gavel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

export const RECORD_ICONS = {
  vehicles: Truck,
  drivers: UserRound,
  customers: Building,
  suppliers: Store,
  trips: Route,
  fuel: Fuel,
  invoices: FileText,
  collections: HandCoins,
  payments: Banknote,
  debits: FilePlus,
  expenses: ReceiptText,
  salaries: BadgeTurkishLira,
  'cash-entries': Wallet,
};

export const METHOD_ICONS = {
  cash: Banknote,
  bank: Landmark,
  cheque: ScrollText,
};

/** By a ledger entry's category: cost kinds, expense categories and cash reasons. */
export const CATEGORY_ICONS = {
  fuel: Fuel,
  toll: Ticket,
  driverPay: UserRound,
  other: CircleEllipsis,
  repair: Wrench,
  tyres: CircleDot,
  insurance: ShieldCheck,
  tax: Percent,
  fine: Gavel,
  office: Printer,
  writeOff: Eraser,
  bank: Landmark,
  owner: UserRound,
};
