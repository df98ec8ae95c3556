import { expect, test } from '@playwright/test';

import { createTemporaryDatabase } from '../src/databases';
import { startEnvironment } from '../src/environment';

let database, environment;

test.beforeAll(async () => {
  database = await createTemporaryDatabase();
  environment = await startEnvironment(database.url, {
    server: 0,
    identityProvider: 0,
    preview: 0,
  });
});

test.afterAll(async () => {
  await environment?.stop();
  await database?.drop();
});

test('in a new workspace, a towed barge inherits the vessel position and stays visible offline', async ({
  page,
}) => {
  const phone = page.frameLocator('iframe');
  const marker = phone.getByRole('button', { name: 'MV-ALTON, 1 barge, fresh' });
  const coordinates = phone.getByText(/^\d+\.\d{5}, -\d+\.\d{5}$/);

  function pressControl(name, role = 'button') {
    return phone.getByRole(role, { name, exact: true }).click();
  }

  function getField(name) {
    return phone.getByRole('textbox', { name, exact: true });
  }

  async function submitField(name, text) {
    await getField(name).fill(text);
    await getField(name).press('Enter');
  }

  await test.step('sign in and create a workspace', async () => {
    await page.goto(environment.previewUrl);
    const popup = page.waitForEvent('popup');
    await pressControl('Sign in with your company');
    await (await popup).getByRole('button', { name: 'Test Admin' }).click();
    await pressControl('Set up a new company', 'radio');
    await submitField('Company name', 'River Towing');
    await expect(phone.getByText(/^No assets yet/)).toBeVisible();
  });

  await test.step('add a vessel and a barge', async () => {
    await pressControl('Add');
    await pressControl('Vessel', 'radio');
    await getField('Number').fill('MV-ALTON');
    await submitField('MMSI', '999000101');
    await pressControl('Back');
    await pressControl('Add asset');
    await submitField('Number', 'CBC-212');
  });

  await test.step('assign the barge', async () => {
    await pressControl('Assign to a vessel');
    await pressControl(/^MV-ALTON/, 'radio');
    await pressControl('Assign to MV-ALTON');
    await expect(phone.getByRole('button', { name: /^With MV-ALTON/ })).toBeVisible();
  });

  await test.step('watch the barge move with its vessel', async () => {
    // A return to the foreground syncs at once, which saves waiting for two 30-second refreshes.
    await phone.locator('html').evaluate(() => {
      setInterval(() => document.dispatchEvent(new Event('visibilitychange')), 1000);
    });
    const firstCoordinates = await coordinates.textContent();
    await expect(coordinates).not.toHaveText(firstCoordinates);
    await pressControl('Map', 'tab');
    await expect(marker).toBeInViewport();
  });

  await test.step('stop the server and reload', async () => {
    await environment.getServer().stop();
    await page.reload();
    await expect(phone.getByText(/^Last sync .* at/)).toBeVisible();
    await expect(marker).toBeInViewport();
  });
});
