import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAssignment, buildBarges, buildVessel } from '@towboard/dev/testing/builders';
import { getModule, MODULE_CATALOG } from '@towboard/domain';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openTab,
  pressControl,
  pressEnter,
  restartApp,
  signInAndSync,
  typeText,
  waitUntilAbsent,
} from '../support/screenActions';

const CONTACT_LABEL = 'Email or phone';
const CONTACT = 'office@example.com';

const api = setUpFakeApi();
let device;

async function openModules() {
  await openTab('Settings');
  await pressControl('Other modules');
}

beforeEach(async () => {
  const [vessel, barge] = await api.admin.createAssets([buildVessel(), ...buildBarges(3)]);
  await api.admin.applyChanges([buildAssignment(barge, vessel)]);
  api.addSampleReports();
  device = await signInAndSync(await api.admin.addMember('crew'));
  await openModules();
});

it('lists every module of the catalog', () => {
  for (const { name, summary } of MODULE_CATALOG) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(summary, { exact: false });
  }
});

it('shows the description of a module on its screen', async () => {
  await pressControl('Stevedoring');

  expect(screen.getByText(getModule('stevedoring').description)).toBeOnTheScreen();
});

it('shows no threshold after an offline cache clear', async () => {
  device.setOnline(false);
  await pressControl('Back');
  await pressControl('Clear and download again');
  await pressControl('Clear');
  await screen.findByText('0 assets', { includeHiddenElements: true });

  await pressControl('Other modules');
  await pressControl('AIS tracking');

  expect(screen.getByText('Time limit not downloaded yet')).toBeOnTheScreen();
});

it('marks AIS tracking alone as included', () => {
  expect(screen.getByRole('button', { name: 'Included' })).toHaveTextContent(/AIS tracking/);
});

it('shows asset and freshness counts under AIS tracking', async () => {
  await pressControl('AIS tracking');

  expect(screen.root).toHaveTextContent(
    /Vessels1.*Barges3.*Barges in tow1.*FreshUp to 15 min old2Stale\D+6 hours old0Lost\D+6 hours old0/,
  );
});

it('navigates from AIS tracking to the map', async () => {
  await pressControl('AIS tracking');

  await pressControl('Open the map');

  expect(await screen.findByTestId('fleet-map')).toBeOnTheScreen();
});

it('shows a validation error when no module is selected', async () => {
  await pressControl('Ask about several modules');

  await pressControl('Send');

  expect(screen.getByText('Choose at least one module')).toBeOnTheScreen();
});

it('fills in the email address of the user with one tap', async () => {
  screen.unmount();
  const authorization = {
    code: JSON.stringify({ sub: api.admin.userId, email: CONTACT }),
    codeVerifier: 'verifier',
    redirectUri: 'com.towboard.app:/oauth/callback',
  };
  await signInAndSync(api.admin, undefined, {
    signInBrowser: { requestAuthorization: async () => authorization },
  });
  await openModules();
  await pressControl('Ask about several modules');

  await pressControl('Use my email');

  expect(screen.getByLabelText(CONTACT_LABEL)).toHaveDisplayValue(CONTACT);
});

describe('a request about Billing', () => {
  beforeEach(async () => {
    await pressControl('Billing');
    await pressControl('Request contact');
    await typeText(CONTACT_LABEL, CONTACT);
  });

  async function withdrawRequest() {
    await pressControl('Withdraw request');
    await pressControl('Withdraw');
    await screen.findByRole('button', { name: 'Request contact' });
  }

  it('previews the company, module and contact that are sent to the vendor', () => {
    expect(screen.root).toHaveTextContent(
      /CompanyRiver TowingModulesBillingContactoffice@example\.com/,
    );
  });

  it('sends only the module and the contact detail on Enter', async () => {
    await pressEnter(CONTACT_LABEL);
    await screen.findByText('Requested');

    expect(api.listRequests('POST /module-interest')[0].body).toEqual({
      id: expect.any(String),
      module: 'billing',
      contact_info: CONTACT,
    });
  });

  it('creates one request per selected module', async () => {
    await pressControl('Add more modules');
    await pressControl('Surveys', 'checkbox');

    await pressControl('Send');

    await waitFor(() =>
      expect(api.workspace.moduleInterests).toMatchObject([
        { module: 'billing' },
        { module: 'surveys' },
      ]),
    );
  });

  it('shows a mistyped contact inline', async () => {
    await typeText(CONTACT_LABEL, 'office@');

    await pressControl('Send');

    expect(screen.getByRole('alert')).toHaveTextContent(/email address or a phone number/);
  });

  it('is sent once after a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Send' });

    fireEvent.press(button);
    fireEvent.press(button);
    await pressControl('Back');
    await pressControl('Back');
    await screen.findByText('Up to date');

    expect(api.listRequests('POST /module-interest')).toHaveLength(1);
  });

  describe('that is submitted offline', () => {
    beforeEach(async () => {
      device.setOnline(false);
      await pressControl('Send');
      await screen.findByText('Waiting to send');
    });

    it('still shows "Waiting to send" after a restart', async () => {
      await restartApp(device, api.url);
      await openModules();

      expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    });

    it('is sent on reconnect', async () => {
      device.setOnline(true);
      await screen.findByText('Requested');

      expect(api.workspace.moduleInterests).toMatchObject([{ contact_info: CONTACT }]);
    });

    it('does not send its contact detail after a withdrawal', async () => {
      await withdrawRequest();

      device.setOnline(true);
      await waitFor(() =>
        expect(api.listRequests('DELETE /module-interest/billing')).toHaveLength(1),
      );

      expect(JSON.stringify(api.faults.requests)).not.toContain(CONTACT);
    });

    it('withdraws the earlier request of a colleague with it', async () => {
      await api.admin.fetchReply('POST /module-interest', { id: randomUUID(), module: 'billing' });
      device.setOnline(true);
      await screen.findByText('Requested');

      await withdrawRequest();

      await waitFor(() => expect(api.workspace.moduleInterests).toEqual([]));
    });

    it('deletes its contact detail from storage on withdrawal', async () => {
      await withdrawRequest();

      expect(JSON.stringify([...device.storage.items])).not.toContain(CONTACT);
    });
  });

  it('is removed from the server when it is withdrawn after sending', async () => {
    await pressControl('Send');
    await screen.findByText('Requested');

    await withdrawRequest();

    await waitFor(() => expect(api.workspace.moduleInterests).toEqual([]));
  });

  describe('that is withdrawn offline', () => {
    beforeEach(async () => {
      await pressControl('Send');
      await screen.findByText('Requested');
      device.setOnline(false);
      await withdrawRequest();
    });

    it('shows the withdrawal as waiting until the server confirms it', async () => {
      expect(screen.getByText('Withdrawal waiting to send')).toBeOnTheScreen();

      device.setOnline(true);
      await waitUntilAbsent('Withdrawal waiting to send');

      expect(api.workspace.moduleInterests).toEqual([]);
    });

    it('shows that a failed withdrawal needs attention', async () => {
      api.faults.setFault('DELETE /module-interest/billing', { kind: 'refuse', code: 'invalid' });

      device.setOnline(true);

      expect(await screen.findByText('Withdrawal needs attention')).toBeOnTheScreen();
    });
  });

  it('is shown, with its time, to a second member after a sync', async () => {
    await pressControl('Send');
    await screen.findByText('Requested');
    screen.unmount();

    await signInAndSync(api.admin);
    await openModules();
    await pressControl('Billing');

    expect(screen.getByText(/^Requested .* at \d+:\d\d/)).toBeOnTheScreen();
  });
});
