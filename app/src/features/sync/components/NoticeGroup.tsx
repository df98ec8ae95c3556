import type { ReactElement } from 'react';

import { formatCount } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorText } from '../../../components/ErrorText';
import { ListBlock } from '../../../components/ListGroup';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { selectNotices } from '../../../data/queue/selectors';
import { dismissNotices } from '../../../data/queue/thunks';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';

export function NoticeGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const notices = useAppSelector(selectNotices);
  const { errorMessage, runTask } = useTask();

  function startDismissal(ids: string[]): void {
    runTask(() => dispatch(dismissNotices(ids)));
  }

  return (
    <>
      <ErrorText message={errorMessage} />
      <PagedListGroup
        header={`Didn’t take effect (${formatCount(notices.length)})`}
        footer="Record again whatever still applies."
        items={notices}
        renderItem={({ id, title, reason }) => (
          <ListBlock key={id}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="small" color="secondaryText">
              {reason}
            </AppText>
            <ButtonRow>
              <Button
                label="Dismiss"
                accessibilityLabel={`Dismiss: ${title}`}
                variant="plain"
                onPress={() => startDismissal([id])}
              />
            </ButtonRow>
          </ListBlock>
        )}
      />
      {notices.length > 1 && (
        <Button
          label="Dismiss all"
          variant="secondary"
          onPress={() => startDismissal(notices.map(({ id }) => id))}
        />
      )}
    </>
  );
}
