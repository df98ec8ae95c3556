import { selectEntries } from '../../src/data/fleet/selectors';
import { setUpImporter } from './importer';

const importer = setUpImporter();
const { previewFile, importFile } = importer;

beforeEach(() => importFile('number,name,notes\nQX-007,Corn,Rake'));

it.each(['QX-7', 'QX007'])('holds the near-duplicate %s', async number => {
  expect(await previewFile(`number\n${number}`)).toMatchObject({
    newAssets: [],
    rows: [{ holdReason: 'The fleet already has QX-007' }],
  });
});

it.each([
  [false, 'Rake'],
  [true, 'Box'],
])('with shouldApplyEdits %s, stores the notes "%s"', async (shouldApplyEdits, notes) => {
  await importFile('number,notes\nQX-007,Box', { choices: { shouldApplyEdits } });

  expect(selectEntries(importer.phone.state)).toMatchObject([{ asset: { name: 'Corn', notes } }]);
});

it('clears no field for an empty cell', async () => {
  const preview = await previewFile('number,name,notes\nQX-007,,N/A', {
    choices: { shouldApplyEdits: true },
  });

  expect(preview).toMatchObject({ newAssets: [], edits: [], problems: [] });
});

it('lists the assets that are not in the file', async () => {
  expect((await previewFile('number\nB-1')).absentAssets).toMatchObject([{ number: 'QX-007' }]);
});
