import {createElement, createSection} from './elements.js';

const POLL_INTERVAL_MS = 1000;

const createMail = ({to, subject, text}, index) =>
  createElement(
    'details',
    {open: index === 0},
    createElement('summary', {}, subject),
    createElement('p', {}, 'To: ', createElement('code', {}, to)),
    createElement('p', {className: 'mail-text'}, text),
  );

export function createInboxSection() {
  const list = createElement(
    'div',
    {},
    createElement('p', {}, 'Invites and password resets arrive here.'),
  );
  let shownCount = 0;

  async function refreshMails() {
    const mails = await (await fetch('/dev/mails')).json();
    if (mails.length !== shownCount) {
      shownCount = mails.length;
      list.replaceChildren(...mails.reverse().map(createMail));
      list.firstChild?.scrollIntoView({block: 'nearest'});
    }
  }

  setInterval(refreshMails, POLL_INTERVAL_MS);
  return createSection('Inbox', list);
}
