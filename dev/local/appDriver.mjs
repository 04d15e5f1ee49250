/** Works the web build in a Playwright page, by the words that a user sees. */
export function driveApp(page) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  const shown = (locator) =>
    locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

  const app = {
    page,
    button: byRole('button'),
    card: byRole('region'),
    text: (text) => shown(page.getByText(text, { exact: true })),
    field: (label) => shown(page.getByLabel(label, { exact: true })),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    choose: (name) => byRole('radio')(name).or(byRole('checkbox')(name)).click(),

    async sees(...texts) {
      for (const text of texts) await app.text(text).first().waitFor();
    },
    // A dialog comes last in the page, so its button wins over one of the same name beneath it.
    async tap(...names) {
      for (const name of names) await app.button(name).last().click();
    },
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await app.field(label).fill(value);
    },
    async signIn({ email, password }) {
      await app.fill({ Email: email, Password: password });
      await app.tap('Sign in');
    },
    async pickPhoto(file = 'assets/icon.png') {
      const choosing = page.waitForEvent('filechooser');
      await app.tap('Choose from library');
      await (await choosing).setFiles(file);
    },
  };
  return app;
}
