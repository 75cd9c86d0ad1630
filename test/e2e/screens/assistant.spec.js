import {test} from '../support/assistant.js';

const COMMANDS = {
  en: {
    unknown: 'What a lovely morning',
    partialTrip: 'New trip to Afyonkarahisar at 900 lira a ton',
    largeCheque:
      'Collected a cheque of 999,999,999.99 lira from Karadenizlioğulları',
  },
  tr: {
    unknown: 'Hava ne güzel',
    partialTrip: "Afyonkarahisar'a yeni sefer, tonu 900 lira",
    largeCheque: "Karadenizlioğulları'ndan 999.999.999,99 lira çek aldım",
  },
};

test('assistant', async ({app, assistant, t, auditScreen, demoOwner}) => {
  await app.openAs(demoOwner);
  await assistant.openScreen();
  await auditScreen('assistant-welcome');
  await app.tap(t('assistant.examples.balance', {customer: 'Akın Lojistik'}));
  await assistant.holdRecordButton();
  await auditScreen('assistant-recording');
  await app.page.mouse.up();
  await assistant.proposal.waitFor();
  await auditScreen('assistant');
  await app.tap(t('assistant.examplesTitle'));
  await auditScreen('assistant-examples');
});

test('assistant without a microphone or a connection', async ({
  app,
  assistant,
  t,
  auditScreen,
  owner,
  context,
  locale,
}) => {
  const commands = COMMANDS[locale.slice(0, 2)];
  await app.openAs(owner);
  await assistant.denyMicrophone();
  await assistant.openScreen();
  await auditScreen('assistant-denied');
  await assistant.sendTextAndWait(commands.unknown);
  await context.setOffline(true);
  await assistant.sendText(t('assistant.examples.cash'));
  await auditScreen('assistant-offline');
});

test('assistant with extreme values', async ({
  app,
  assistant,
  t,
  auditScreen,
  extremeFirm,
  locale,
}) => {
  const commands = COMMANDS[locale.slice(0, 2)];
  await app.openAs(extremeFirm.owner);
  await assistant.openScreen();
  await assistant.sendTextAndWait(commands.largeCheque);
  await auditScreen('assistant-collection');
  await app.tap(t('assistant.confirm'));
  await app.tap(t('transfers.saveAnyway'));
  await app.tap(t('assistant.record'));
  await auditScreen('assistant-saved');
  await app.tap(t('assistant.cancelRecording'));
  await assistant.sendTextAndWait(commands.partialTrip);
  await app.tap(t('assistant.confirm'));
  await auditScreen('assistant-missing-fields');
});
