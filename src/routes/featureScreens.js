// Each feature's index.js maps its route names to screens. They all cover the tab bar.
import assistant from '~screens/assistant';
import cash from '~screens/cash';
import cheques from '~screens/cheques';
import expenses from '~screens/expenses';
import fuel from '~screens/fuel';
import history from '~screens/history';
import home from '~screens/home';
import invoices from '~screens/invoices';
import members from '~screens/members';
import parties from '~screens/parties';
import reports from '~screens/reports';
import salaries from '~screens/salaries';
import settings from '~screens/settings';
import sync from '~screens/sync';
import transfers from '~screens/transfers';
import trips from '~screens/trips';
import vehicles from '~screens/vehicles';

export const featureScreens = {
  ...assistant,
  ...cash,
  ...cheques,
  ...expenses,
  ...fuel,
  ...history,
  ...home,
  ...invoices,
  ...members,
  ...parties,
  ...reports,
  ...salaries,
  ...settings,
  ...sync,
  ...transfers,
  ...trips,
  ...vehicles,
};
