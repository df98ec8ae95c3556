import { screen } from '@testing-library/react-native';

import { buildAssignment, buildBarge, buildVessel } from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import { openAsset, openTab, pressControl, signInAndSync } from '../support/screenActions';

const EVERYONE = ['admin', 'dispatcher', 'crew'];
const EDITORS = ['admin', 'dispatcher'];
const ADMINS = ['admin'];

const api = setUpFakeApi();

function isActionOffered(name) {
  return (
    screen.queryAllByRole('button', { name }).length + screen.queryAllByLabelText(name).length > 0
  );
}

describe('with a fleet', () => {
  beforeEach(async () => {
    const [barge, vessel] = await api.admin.createAssets([
      buildBarge({ number: 'B-1' }),
      buildVessel({ number: 'V-1' }),
    ]);
    await api.admin.applyChanges([buildAssignment(barge, vessel)]);
  });

  it('hides Edit and Delete from crew', async () => {
    await signInAndSync(await api.admin.addMember('crew'));

    await openAsset('B-1');

    expect(screen.queryByText(/^(Edit|Delete)/)).toBeNull();
  });

  describe.each([
    [
      'Fleet List',
      () => openTab('Fleet'),
      { 'Export CSV': EVERYONE, 'Add asset': EDITORS, 'Import a spreadsheet': EDITORS },
    ],
    [
      'a barge',
      () => openAsset('B-1'),
      {
        'Assign to another vessel': EVERYONE,
        'Drop from tow': EVERYONE,
        'Set location': EVERYONE,
        History: EVERYONE,
        Edit: EDITORS,
        'Delete barge': ADMINS,
      },
    ],
    [
      'a vessel',
      () => openAsset('V-1'),
      {
        'Add barges': EVERYONE,
        'Drop barges': EVERYONE,
        'Transfer barges': EVERYONE,
        History: EVERYONE,
        'Delete vessel': ADMINS,
      },
    ],
    [
      'Settings',
      () => openTab('Settings'),
      {
        'Other modules': EVERYONE,
        'Send Feedback': EVERYONE,
        'Stale threshold in minutes': ADMINS,
      },
    ],
    [
      'Members',
      () => openTab('Settings').then(() => pressControl('Members')),
      { 'Invite crew': ADMINS, 'Leave workspace': EVERYONE },
    ],
  ])('%s', (_screenName, openScreen, rolesByAction) => {
    it.each(EVERYONE)('offers the actions of the role %s', async role => {
      const actions = Object.keys(rolesByAction);
      await signInAndSync(await api.admin.addMember(role));

      await openScreen();

      expect(actions.filter(isActionOffered)).toEqual(
        actions.filter(action => rolesByAction[action].includes(role)),
      );
    });
  });
});

it.each(['dispatcher', 'crew'])(
  'shows the role %s the empty state without its Add button',
  async role => {
    await signInAndSync(await api.admin.addMember(role));

    expect(screen.getByText(/^No assets yet/)).toBeOnTheScreen();
    expect(isActionOffered('Add')).toBe(false);
  },
);
