import {createAssistantSection} from './assistantSection.js';
import {createConnectionSection} from './connectionSection.js';
import {createElement} from './elements.js';
import {createInboxSection} from './inboxSection.js';
import {createLoginsSection} from './loginsSection.js';

const info = await (await fetch('/dev/info')).json();
const root = document.getElementById('root');

root.className = 'with-panel';
root.append(
  createElement('iframe', {src: '/', title: 'Yolkasa', allow: 'microphone'}),
  createElement(
    'aside',
    {},
    createElement('h1', {}, 'Yolkasa preview'),
    createLoginsSection(),
    createConnectionSection(info),
    createAssistantSection(info),
    ...(info.hasServer ? [createInboxSection()] : []),
  ),
);
document.getElementById('splash').remove();
