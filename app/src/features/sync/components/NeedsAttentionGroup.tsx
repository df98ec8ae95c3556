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
import type { PendingChange, QueuedChange } from '../../../data/queue/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';

function describeDiscard({ change, isInvalid }: PendingChange): string {
  const removal = `“${change.description}” is removed from this phone, and not sent again.`;
  return isInvalid
    ? removal
    : `${removal} It may already have reached the server; if so, it stays in effect.`;
}

export function NeedsAttentionGroup(): ReactElement | null {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectChangesNeedingAttention);
  const [itemToDiscard, setItemToDiscard] = useState<PendingChange | null>(null);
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
        footer="The server hasn’t confirmed these changes."
        items={items}
        renderItem={({ change, ...delivery }) => (
          <ListBlock key={change.id}>
            <AppText variant="strong">{change.description}</AppText>
            <AppText variant="small" color="error">
              {delivery.last_error}
              {!delivery.isInvalid && ' Towboard keeps trying.'}
            </AppText>
            <ButtonRow>
              <Button
                label="Discard"
                accessibilityLabel={`Discard: ${change.description}`}
                variant="destructive"
                onPress={() => setItemToDiscard({ change, ...delivery })}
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
      {itemToDiscard && (
        <ConfirmDialog
          title="Discard this change?"
          message={describeDiscard(itemToDiscard)}
          confirmLabel="Discard change"
          isDestructive
          onConfirm={() => dispatch(discardChange(itemToDiscard.change.id))}
          onClose={() => setItemToDiscard(null)}
        />
      )}
    </>
  );
}
