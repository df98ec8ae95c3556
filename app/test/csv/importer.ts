import { createPickedFile } from '@towboard/dev/standIns/FakeDevice';
import { buildMileMarkers } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { applyImport } from '../../src/features/csv/applyImport';
import { DEFAULT_CHOICES, listImportActions } from '../../src/features/csv/plan/importActions';
import { getDefaultOptions, planImport } from '../../src/features/csv/plan/importPlan';
import { readSheet } from '../../src/features/csv/sheet/readSheet';
import { setUpFakeApi } from '../support/fakeApi';

/** A phone in an empty workspace with LMR miles. `phone` is replaced before each test. */
export function setUpImporter() {
  const importer = { api: setUpFakeApi(), previewFile, importFile };
  beforeEach(async () => {
    importer.api.database.replaceMileMarkers(buildMileMarkers());
    importer.phone = await startSyncedPhone(importer.api.admin);
  });

  async function previewFile(content, { options, choices } = {}) {
    const sheet = await readSheet(createPickedFile(content));
    const plan = await importer.phone.dispatch(
      planImport(sheet, { ...getDefaultOptions(sheet), ...options }),
    );
    return { ...plan, ...listImportActions(plan, { ...DEFAULT_CHOICES, ...choices }) };
  }

  async function importFile(content, settings) {
    await importer.phone.dispatch(applyImport(await previewFile(content, settings)));
    await importer.phone.syncNow();
  }

  return importer;
}
