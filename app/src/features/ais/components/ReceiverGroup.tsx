import { type ReactElement, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListBlock, ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { toastShown } from '../../../data/overlays/slice';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { createReceiverCommand } from '../receiverCommand';

export function ReceiverGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const [receiver, setReceiver] = useState<{ token: string; command: string } | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function copyText(text: string): void {
    sharing.copyText(text);
    dispatch(toastShown({ message: 'Copied' }));
  }

  return (
    <>
      {receiver ? (
        <ListGroup
          header="Your own receiver"
          footer="Run this command on each receiver. Copy it now: the token is shown only this once."
        >
          <ListBlock>
            <AppText variant="number" selectable>
              {receiver.command}
            </AppText>
          </ListBlock>
          <ListRow
            tile={{ icon: 'content-copy', tint: 'blue' }}
            label="Copy the command"
            onPress={() => copyText(receiver.command)}
          />
          <ListRow
            tile={{ icon: 'key', tint: 'slate' }}
            label="Copy only the token"
            onPress={() => copyText(receiver.token)}
          />
        </ListGroup>
      ) : (
        <ListGroup
          header="Your own receiver"
          footer="With a token, a receiver on your boat or dock sends positions to this workspace alone. Making one needs a signal."
        >
          <ListRow
            tile={{ icon: 'key', tint: 'slate' }}
            label="Make a receiver token"
            onPress={() => setIsConfirming(true)}
          />
        </ListGroup>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Make a new token?"
          message="Any receiver that uses an earlier token stops working until you give it the new one."
          confirmLabel="Make token"
          onConfirm={() => dispatch(createReceiverCommand()).then(setReceiver)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
