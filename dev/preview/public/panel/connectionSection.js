import {getRefusalStatus, setRefusalStatus} from '../connectionSwitches.js';
import {createElement, createSection, createSwitch} from './elements.js';
import {createFakeApiSection} from './fakeApiSection.js';
import {createInboxSection} from './inboxSection.js';

const REFUSAL_LABELS = {
  401: 'Signed out',
  403: 'No permission',
  409: 'Record in use',
  422: 'Invalid amount',
  429: 'Too many calls',
  500: 'Server error',
};

const createRefusalSelect = () =>
  createElement(
    'select',
    {
      ariaLabel: 'Refusal status',
      style: 'margin-left: auto; font: inherit; color: inherit',
      onchange: event => setRefusalStatus(event.target.value),
    },
    ...Object.entries(REFUSAL_LABELS).map(([status, label]) =>
      createElement(
        'option',
        {value: status, selected: status === getRefusalStatus()},
        `${status} ${label}`,
      ),
    ),
  );

const createSwitchSection = () =>
  createSection(
    'Connection',
    createSwitch('slow', 'Slow (3 seconds a call)'),
    createSwitch('offline', 'Offline'),
    createElement(
      'div',
      {style: 'display: flex; align-items: center'},
      createSwitch('refusing', 'Refuse writes'),
      createRefusalSelect(),
    ),
  );

/** Without a server, the fake's own controls and its mail follow the switches. */
export const createConnectionSection = ({hasServer}) =>
  hasServer
    ? createSwitchSection()
    : createElement(
        'div',
        {},
        createSwitchSection(),
        createFakeApiSection(),
        createInboxSection(),
      );
