import assistant from './assistant';
import auth from './auth';
import cash from './cash';
import cheques from './cheques';
import common from './common';
import errors from './errors';
import expenses from './expenses';
import fieldErrors from './fieldErrors';
import fuel from './fuel';
import history from './history';
import home from './home';
import invoices from './invoices';
import members from './members';
import parties from './parties';
import reports from './reports';
import salaries from './salaries';
import settings from './settings';
import sync from './sync';
import transfers from './transfers';
import trips from './trips';
import vehicles from './vehicles';
import vocabulary from './vocabulary';

export default {
  ...vocabulary,
  assistant,
  auth,
  cash,
  cheques,
  common,
  errors,
  expenses,
  fieldErrors,
  fuel,
  history,
  home,
  invoices,
  members,
  parties,
  reports,
  salaries,
  settings,
  sync,
  transfers,
  trips,
  vehicles,
};
