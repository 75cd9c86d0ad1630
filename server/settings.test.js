import {readSettings} from './settings.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://yolkasa@db.example/yolkasa',
  SMTP_URL: 'smtps://books%40firm.example:secret@mail.example',
  MAIL_FROM: 'Yolkasa <noreply@firm.example>',
};

test('the defaults are loopback, port 3000 and no proxy', () => {
  expect(readSettings({...REQUIRED_SETTINGS, PORT: ''})).toEqual({
    ...REQUIRED_SETTINGS,
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: false,
    REQUESTS_PER_MINUTE: 3000,
  });
});

test.each([
  ['false', false],
  ['true', true],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s is read as %j', (text, expected) => {
  expect(
    readSettings({...REQUIRED_SETTINGS, TRUST_PROXY: text}).TRUST_PROXY,
  ).toEqual(expected);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://yolkasa:secret@db.example/yolkasa'],
  ['SMTP_URL', 'https://yolkasa:secret@mail.example'],
  ['MAIL_FROM', 'Yolkasa'],
  ['SPEECH_URL', 'speech.example'],
  ['HOST', 'not a host'],
  ['PORT', '70000'],
  ['TRUST_PROXY', '1'],
  ['REQUESTS_PER_MINUTE', '0'],
])('%s=%s is rejected by name, without its password', (name, value) => {
  const readBadSettings = () =>
    readSettings({...REQUIRED_SETTINGS, [name]: value});

  expect(readBadSettings).toThrow(`Invalid setting: ${name} `);
  expect(readBadSettings).not.toThrow('secret');
});
