// Fixtures for the assistant: a driver for its screen, and a Chromium whose fake microphone plays a tone.
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createRecording} from '../../support/sampleRecordings.js';
import {expect} from './fixtures.js';
import {test as base} from './screenAudit.js';

function createAssistant(app, t) {
  const {page} = app;
  const recordButton = app.getControl(t('assistant.record'));
  const input = app.getField(t('assistant.inputLabel'));

  /** Resolves once the timer shows at least one second. */
  const waitForRecording = () => page.getByText(/^0:(?!00)\d\d$/).waitFor();

  async function sendText(text) {
    await input.fill(text);
    await app.tap(t('assistant.send'));
  }

  return {
    input,
    proposal: app.getTestId('proposal'),
    savedProposal: app.getTestId('saved-proposal'),
    waitForRecording,
    sendText,

    async openScreen() {
      await app.tapTab(t('navigation.More'));
      await app.tap(new RegExp(`^${t('navigation.Assistant')}`));
    },

    /** Records for a second and leaves the button pressed. */
    async holdRecordButton() {
      await expect(recordButton).toBeEnabled();
      await recordButton.hover();
      await page.mouse.down();
      await waitForRecording();
    },

    /** The input is cleared when the reply arrives. */
    async sendTextAndWait(text) {
      await sendText(text);
      await expect(input).toHaveValue('');
    },

    denyMicrophone: () =>
      page.evaluate(() => localStorage.setItem('switch:denyMicrophone', true)),
  };
}

export const test = base.extend({
  launchOptions: [
    async ({launchOptions}, use) => {
      const directory = await mkdtemp(join(tmpdir(), 'yolkasa-microphone-'));
      const path = join(directory, 'tone.wav');
      await writeFile(path, createRecording());
      await use({
        ...launchOptions,
        args: [
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${path}`,
        ],
      });
      await rm(directory, {recursive: true});
    },
    {scope: 'worker'},
  ],

  assistant: ({app, t}, use) => use(createAssistant(app, t)),
});
