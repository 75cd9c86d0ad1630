// Drives the app as a user does: by the roles and names of its controls.

const toNameOptions = name =>
  typeof name === 'string' ? {name, exact: true} : {name};

/** A string matches a whole accessible name, and a RegExp part of one. Covered screens are ignored. */
export function createApp(page) {
  const app = {
    page,
    tapCount: 0,
    getControl: (name, role = 'button') =>
      page.getByRole(role, toNameOptions(name)),
    getField: name => app.getControl(name, 'textbox'),
    getText: text =>
      page.getByText(text, {exact: true}).filter({visible: true}),
    getTestId: id => page.getByTestId(id).filter({visible: true}),

    /** Taps the first match, in the topmost sheet or dialog when one is open. */
    async tap(name, role = 'button') {
      app.tapCount += 1;
      const topLayer = page
        .locator('body:not(:has([aria-modal])), [aria-modal]')
        .last();
      await topLayer.getByRole(role, toNameOptions(name)).first().click();
    },
    tapTab: name => app.tap(name, 'tab'),
    tapOption: name => app.tap(name, 'radio'),

    async fillFields(textsByLabel) {
      for (const [label, text] of Object.entries(textsByLabel)) {
        await app.getField(label).fill(text);
      }
    },

    /** Opens the app signed in as `client`, a test client that has a business. */
    async openAs(client) {
      const {user, business, role} = await client.read('/me');
      const session = JSON.stringify({
        token: client.token,
        user,
        businessId: business.id,
        role,
      });
      await page.goto(`${process.env.TEST_PREVIEW_URL}/mark.svg`);
      await page.evaluate(
        secret => localStorage.setItem('keychain', secret),
        session,
      );
      await app.open();
      await page.getByRole('tablist').waitFor();
    },
    /** Starts or restarts the app. */
    open: () => page.goto(process.env.TEST_PREVIEW_URL),
  };
  return app;
}
