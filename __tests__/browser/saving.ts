import { button } from './fixtures';

/** The cloud button, while it says this. */
export const cloud = button;

/** Whether the page has the browser ask, if it is closed or reloaded now. */
export const asksBeforeClosing = page =>
  page.evaluate(
    () => !dispatchEvent(new Event('beforeunload', { cancelable: true })),
  );

/** The id of the open dashboard. */
export const idOf = page => new URL(page.url()).pathname.split('/')[2];

export const version = (page, number) =>
  page.getByRole('button', { name: new RegExp(`^Version ${number} `) });

/** Presses one of the Editor's tools, on the toolbar or in its menu. */
export async function openTool(page, name) {
  if (!(await button(page, name).isVisible())) {
    await button(page, 'More').click();
  }
  await button(page, name).click();
}
