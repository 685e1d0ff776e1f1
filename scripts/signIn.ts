import type { Page } from '@playwright/test';

/** Signs in to the web app of the server at `url`, as a user does. */
export async function signInAt(page: Page, url: string, account: { email: string; password: string }): Promise<void> {
  const submit = page.getByRole('button', { name: 'Sign in', exact: true });
  await page.goto(`${url}/app/`);
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await submit.click();
  await submit.waitFor({ state: 'hidden' });
}
