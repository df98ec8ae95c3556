import path from 'node:path';

import { expect, test } from '@playwright/test';

import { createTemporaryDatabase } from '../src/databases';
import { startEnvironment } from '../src/environment';

const SAMPLE_FLEET_PATH = path.join(import.meta.dirname, '../sample-fleet.csv');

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

test('a new workspace imports a fleet, records and corrects moves, and opens offline', async ({
  page,
}) => {
  const phone = page.frameLocator('iframe');
  const marker = phone.getByRole('button', { name: 'MV-ALTON, 1 barge, fresh' });
  const coordinates = phone.getByText(/^\d+\.\d{5}, -\d+\.\d{5}$/);

  function getControl(name, role = 'button') {
    return phone.getByRole(role, { name, exact: true });
  }

  function pressControl(name, role) {
    return getControl(name, role).click();
  }

  function getField(name) {
    return getControl(name, 'textbox');
  }

  async function submitField(name, text) {
    await getField(name).fill(text);
    await getField(name).press('Enter');
  }

  /** A position report does not end a waiting refresh, but a return to the foreground does. */
  function startFrequentSyncs() {
    return phone.locator('html').evaluate(() => {
      setInterval(() => document.dispatchEvent(new Event('visibilitychange')), 1000);
    });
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
    await expect(getControl(/^With MV-ALTON/)).toBeVisible();
  });

  await test.step('undo a drop', async () => {
    await pressControl('Drop from tow');
    await pressControl('Drop 1 barge');
    await expect(getControl('Drop from tow')).toBeHidden();
    await pressControl('Undo');
    await expect(phone.getByText('Undone', { exact: true })).toBeVisible();
    await expect(getControl(/^With MV-ALTON/)).toBeVisible();
  });

  await test.step('correct the time of the pick-up', async () => {
    await pressControl('Dismiss');
    await pressControl('History');
    await pressControl(/^Picked up by MV-ALTON/);
    await pressControl('Change time or place');
    await pressControl(/^When:/);
    await pressControl('1 hour earlier');
    await pressControl('Done');
    await pressControl('Save correction');
    await expect(phone.getByText(/^Undone by /)).toHaveCount(2);
    await expect(phone.getByText('Picked up by MV-ALTON')).toHaveCount(2);
    await pressControl('Back');
  });

  await test.step('watch the barge move with its vessel', async () => {
    await startFrequentSyncs();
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

  await test.step('restart the server and import the sample fleet', async () => {
    await environment.restartServer();
    await pressControl('Fleet', 'tab');
    await pressControl('Import a spreadsheet');
    const fileChooser = page.waitForEvent('filechooser');
    await pressControl('Choose a file');
    await (await fileChooser).setFiles(SAMPLE_FLEET_PATH);
    await pressControl('Import');
  });

  await test.step('read locations and river miles on the Board', async () => {
    await startFrequentSyncs();
    await pressControl('Board', 'tab');
    await expect(getControl(/^Port Allen Fleet/)).toContainText('34 barges');
    await expect(getControl(/^Memphis Spirit [LU]MR \d+\.\d.* · \d+ barges/)).toBeVisible();
  });
});
