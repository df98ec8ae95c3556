import { type ReactElement, useState } from 'react';

import { formatCount } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorText } from '../../../components/ErrorText';
import { ListBlock } from '../../../components/ListGroup';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { selectChangesNeedingAttention } from '../../../data/queue/selectors';
import { discardChange, retryChanges } from '../../../data/queue/thunks';
import type { QueuedChange } from '../../../data/queue/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';

export function NeedsAttentionGroup(): ReactElement | null {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectChangesNeedingAttention);
  const [changeToDiscard, setChangeToDiscard] = useState<QueuedChange | null>(null);
  const { errorMessage, runTask } = useTask();
  if (items.length === 0) return null;

  function startRetry(changes: QueuedChange[]): void {
    runTask(() => dispatch(retryChanges(changes)));
  }

  return (
    <>
      <ErrorText message={errorMessage} />
      <PagedListGroup
        header={`Needs attention (${formatCount(items.length)})`}
        footer="These changes show only on this phone until they are sent."
        items={items}
        renderItem={({ change, last_error: lastError }) => (
          <ListBlock key={change.id}>
            <AppText variant="strong">{change.description}</AppText>
            <AppText variant="small" color="error">
              {lastError}
            </AppText>
            <ButtonRow>
              <Button
                label="Discard"
                accessibilityLabel={`Discard: ${change.description}`}
                variant="destructive"
                onPress={() => setChangeToDiscard(change)}
              />
              <Button
                label="Retry"
                accessibilityLabel={`Retry: ${change.description}`}
                variant="secondary"
                onPress={() => startRetry([change])}
              />
            </ButtonRow>
          </ListBlock>
        )}
      />
      {items.length > 1 && (
        <Button label="Retry all" onPress={() => startRetry(items.map(item => item.change))} />
      )}
      {changeToDiscard && (
        <ConfirmDialog
          title="Discard this change?"
          message={`“${changeToDiscard.description}” won’t be sent.`}
          confirmLabel="Discard change"
          isDestructive
          onConfirm={() => dispatch(discardChange(changeToDiscard.id))}
          onClose={() => setChangeToDiscard(null)}
        />
      )}
    </>
  );
}
