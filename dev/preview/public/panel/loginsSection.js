import {DEMO_ACCOUNTS, DEMO_PASSWORD} from '../demoAccounts.js';
import {createElement, createSection} from './elements.js';

const createLine = (label, value) =>
  createElement('p', {}, `${label}: `, createElement('code', {}, value));

export const createLoginsSection = () =>
  createSection(
    'Demo logins',
    createLine('Owner', DEMO_ACCOUNTS.owner),
    createLine('Staff', DEMO_ACCOUNTS.staff),
    createLine('Password', DEMO_PASSWORD),
    createElement('p', {}, 'The demo firm and its people are fictional.'),
  );
