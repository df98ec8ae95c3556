import { type ReactElement, useState } from 'react';

import { MAX_BODY_MEGABYTES } from '@towboard/domain';

import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormLayout } from '../../../components/FormLayout';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';
import { ImportPreview } from '../components/ImportPreview';
import type { ImportPlan } from '../importPlan';
import { importAssets, previewImport } from '../thunks';

export function ImportScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const [preview, setPreview] = useState<{ fileName: string; plan: ImportPlan } | null>(null);
  const { isRunning, errorMessage, runTask } = useTask();
  const importablePlan = preview && preview.plan.newRows.length > 0 ? preview.plan : null;
  const submission = useFormSubmission(importablePlan, plan => dispatch(importAssets(plan)));

  async function chooseFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (!file) return;
    setPreview(null);
    setPreview({ fileName: file.name, plan: await dispatch(previewImport(file)) });
  }

  return (
    <FormLayout
      title="Import CSV"
      submitLabel={importablePlan && 'Import'}
      submission={submission}
      hasUnsavedChanges={importablePlan !== null}
    >
      {preview ? (
        <>
          <ListGroup errorMessage={errorMessage}>
            <ListRow
              tile={{ icon: 'file-delimited', tint: 'blue' }}
              label={preview.fileName}
              detail="Tap to choose another file"
              onPress={() => runTask(chooseFile)}
            />
          </ListGroup>
          <ImportPreview plan={preview.plan} />
        </>
      ) : (
        <>
          <Button label="Choose a file" isBusy={isRunning} onPress={() => runTask(chooseFile)} />
          <ErrorText message={errorMessage} />
          <ListGroup
            header="Columns"
            footer={`Use a CSV file of up to ${MAX_BODY_MEGABYTES} MB with a header row. Other columns are ignored. You’ll see a preview before anything is saved.`}
          >
            <ListRow
              label="number"
              labelVariant="number"
              detail="Required. “CBC 212” becomes CBC-212."
            />
            <ListRow label="mmsi" labelVariant="number" detail="A row with an MMSI is a vessel." />
            <ListRow label="name, notes, type" labelVariant="number" detail="Optional." />
          </ListGroup>
        </>
      )}
    </FormLayout>
  );
}
