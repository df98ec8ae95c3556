import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function ErrorText({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  if (!message) return null;
  return (
    <AppText variant="smallStrong" color="error" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
