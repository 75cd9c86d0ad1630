/** A plugin for startPreview that serves `mails` to the panel. */
export const createInboxPlugin = mails => async server => {
  server.get('/dev/mails', async () => mails);
};
