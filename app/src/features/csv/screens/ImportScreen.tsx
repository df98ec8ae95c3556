import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormLayout } from '../../../components/FormLayout';
import { ListBlock, ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { ImportGuide } from '../components/ImportGuide';
import { ImportPreview } from '../components/ImportPreview';
import { type ImportProgress, useImport } from '../hooks/useImport';

function ProgressGroup({ label, percent }: ImportProgress): ReactElement {
  return (
    <ListGroup>
      <ListBlock>
        <AppText>{`${label}… ${percent}%`}</AppText>
        <ProgressBar label="Import progress" percent={percent} valueText={label} />
      </ListBlock>
    </ListGroup>
  );
}

export function ImportScreen(): ReactElement {
  const { preview, actions, choices, canImport, progress, errorMessage, ...form } = useImport();
  return (
    <FormLayout
      title="Import"
      submitLabel={canImport ? 'Import' : null}
      submission={form.submission}
      hasUnsavedChanges={canImport}
      status={progress && <ProgressGroup {...progress} />}
    >
      {preview && actions ? (
        <>
          <ListGroup errorMessage={errorMessage}>
            <ListRow
              tile={{ icon: 'file-delimited', tint: 'blue' }}
              label={preview.fileName}
              detail="Tap to choose another file"
              onPress={form.chooseFile}
            />
          </ListGroup>
          <ImportPreview
            {...preview}
            actions={actions}
            choices={choices}
            onOptionsChange={form.setOptions}
            onChoicesChange={form.setChoices}
          />
        </>
      ) : (
        <>
          <Button label="Choose a file" isBusy={progress !== null} onPress={form.chooseFile} />
          <ErrorText message={errorMessage} />
          <ImportGuide />
        </>
      )}
    </FormLayout>
  );
}
