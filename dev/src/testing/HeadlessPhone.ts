import type { FleetEntry } from '@towboard/app/data/fleet/entries';
import { selectEntriesById } from '@towboard/app/data/fleet/selectors';
import { mapChanges } from '@towboard/app/data/queue/operations';
import { selectUnsentChanges } from '@towboard/app/data/queue/selectors';
import { updateQueue } from '@towboard/app/data/queue/thunks';
import { signIn } from '@towboard/app/data/session/thunks';
import { type AppStore, createStore } from '@towboard/app/data/store';
import { connectivityChanged } from '@towboard/app/data/sync/slice';
import { runSync } from '@towboard/app/data/sync/thunks';
import type { AppThunk, RootState } from '@towboard/app/data/types';

import { FakeDevice } from '../standIns/FakeDevice';

/** The app's real store and sync code, without screens. It syncs only when it is told to. */
export class HeadlessPhone {
  readonly device: FakeDevice;
  readonly apiUrl: string;
  store: AppStore;

  constructor(apiUrl: string, userId: string) {
    this.apiUrl = apiUrl;
    this.device = new FakeDevice(userId);
    this.store = createStore(this.device.createServices(apiUrl));
  }

  get state(): RootState {
    return this.store.getState();
  }

  dispatch<Result>(thunk: AppThunk<Result>): Result {
    return this.store.dispatch(thunk);
  }

  getEntry(asset: { id: string }): FleetEntry | undefined {
    return selectEntriesById(this.state).get(asset.id);
  }

  setOnline(isOnline: boolean): void {
    this.store.dispatch(connectivityChanged(isOnline));
  }

  /** Runs one sync, as if any backoff had elapsed. */
  async syncNow(): Promise<void> {
    if (selectUnsentChanges(this.state).some(item => item.failedAtMs)) {
      await this.dispatch(
        updateQueue(queue => mapChanges(queue, ({ failedAtMs, ...item }) => item)),
      );
    }
    await this.dispatch(runSync());
  }

  waitForState(isExpected: (state: RootState) => boolean): Promise<void> {
    if (isExpected(this.state)) return Promise.resolve();
    return new Promise(resolve => {
      const unsubscribe = this.store.subscribe(() => {
        if (!isExpected(this.state)) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async waitForStart(): Promise<void> {
    await this.waitForState(state => state.session.status !== 'restoring');
    this.setOnline(true);
  }

  /** Kills the app, and starts it from what is in storage. */
  async restartApp(): Promise<void> {
    void this.dispatch((_dispatch, _getState, { syncRunner }) => syncRunner.abortRun());
    this.store = createStore(this.device.createServices(this.apiUrl));
    await this.waitForStart();
  }
}

/** A fresh install that is signed in as `user`, and has not synced yet. */
export async function startPhone(user: { apiUrl: string; userId: string }): Promise<HeadlessPhone> {
  const phone = new HeadlessPhone(user.apiUrl, user.userId);
  await phone.waitForStart();
  await phone.dispatch(signIn());
  return phone;
}

export async function startSyncedPhone(user: {
  apiUrl: string;
  userId: string;
}): Promise<HeadlessPhone> {
  const phone = await startPhone(user);
  await phone.syncNow();
  return phone;
}
