import {FAKE_DATABASE_NAME} from '../fakeDatabase.js';
import {createElement, createSection} from './elements.js';

function resetFakeApi() {
  // The app's open connection would block the deletion.
  document.querySelector('iframe').remove();
  indexedDB.deleteDatabase(FAKE_DATABASE_NAME).onsuccess = () =>
    location.reload();
}

export const createFakeApiSection = () =>
  createSection(
    'Fake API',
    createElement(
      'p',
      {},
      'The API runs inside this tab, with no database. This browser keeps its data across reloads.',
    ),
    createElement(
      'button',
      {style: 'font: inherit; color: inherit', onclick: resetFakeApi},
      'Reset to the demo firm',
    ),
  );
