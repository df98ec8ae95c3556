import pLimit from 'p-limit';

import type { Services } from '../../services/types';
import type { Session } from './slice';

// A session stays in the keystore after its sign-out, until its queue is sent and the server has
// ended it. Nothing signs in with it again.

const runInOrder = pLimit(1);

export async function listSignedOutSessions({ secretStore }: Services): Promise<Session[]> {
  return JSON.parse((await secretStore.getSecret('signed-out-sessions')) ?? '[]');
}

function updateSessions(
  services: Services,
  update: (sessions: Session[]) => Session[],
): Promise<void> {
  return runInOrder(async () => {
    const sessions = update(await listSignedOutSessions(services));
    await services.secretStore.setSecret('signed-out-sessions', JSON.stringify(sessions));
  });
}

export function addSignedOutSession(services: Services, session: Session): Promise<void> {
  return updateSessions(services, sessions => [...sessions, session]);
}

export function removeSignedOutSession(services: Services, { token }: Session): Promise<void> {
  return updateSessions(services, sessions => sessions.filter(session => session.token !== token));
}
