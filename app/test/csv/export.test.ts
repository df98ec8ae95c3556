import { createPickedFile } from '@towboard/dev/standIns/FakeDevice';
import {
  buildAssignment,
  buildBarge,
  buildReport,
  buildVessel,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';
import { createAdmin } from '@towboard/dev/testing/TestClient';

import { selectEntries } from '../../src/data/fleet/selectors';
import { exportFleet } from '../../src/features/csv/exportFleet';
import { previewImport } from '../../src/features/csv/thunks';
import { setUpFakeApi } from '../support/fakeApi';

const BARGE_FIELDS = { type: 'barge', number: '0012', name: '=1+1', notes: 'Two\nlines, "quoted"' };
const VESSEL_FIELDS = { type: 'vessel', number: 'MV-ALTON', mmsi: '036800001' };

const api = setUpFakeApi();
let csv, report;

beforeEach(async () => {
  const [barge, vessel] = await api.admin.createAssets([
    buildBarge(BARGE_FIELDS),
    buildVessel(VESSEL_FIELDS),
  ]);
  report = buildReport(vessel, { lat: 35.5, lon: -90.25 });
  await api.admin.applyChanges([buildAssignment(barge, vessel)]);
  await api.admin.postReports([report]);
  api.database.replaceMileMarkers([{ river_name: 'OHIO', mile: -1.24, lat: 35.5, lon: -90.25 }]);
  const phone = await startSyncedPhone(api.admin);
  await phone.dispatch(exportFleet(selectEntries(phone.state)));
  csv = phone.device.sharedText;
});

it('exports a barge with its tow and its position', () => {
  expect(csv).toContain(`,MV-ALTON,35.5,-90.25,${report.reported_at},`);
});

it('exports the river, and the mile as a number', () => {
  expect(csv).toContain(',last_known,river,mile\r\n');
  expect(csv).toContain(',OHR,-1.2\r\n');
});

it('escapes cells that a spreadsheet would reinterpret', () => {
  expect(csv).toContain(`barge,"'0012","'=1+1",`);
});

it('imports back into another workspace unchanged', async () => {
  const otherPhone = await startSyncedPhone(await createAdmin(api.url));

  const plan = await otherPhone.dispatch(previewImport(createPickedFile(csv)));

  expect(plan.newRows.map(row => row.fields)).toMatchObject([BARGE_FIELDS, VESSEL_FIELDS]);
});
