import { createServer, request as forwardRequest } from 'node:http';

import { listenOnLoopback } from '@towboard/dev/listen';
import {
  buildBarge,
  buildBarges,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { startPhone } from '@towboard/dev/testing/HeadlessPhone';
import { SeededRandom } from '@towboard/dev/testing/SeededRandom';
import { createAdmin } from '@towboard/dev/testing/TestClient';
import { HOUR_MS } from '@towboard/domain';

import { REQUEST_TIMEOUT_MS } from '../../src/data/api/client';
import { requestSizesChanged } from '../../src/data/cache/slice';
import { listQueuedMoves } from '../../src/data/fleet/queuedMoves';
import { selectEntries } from '../../src/data/fleet/selectors';
import { signOut } from '../../src/data/session/thunks';
import { cancelDownload, runManualSync, runSync } from '../../src/data/sync/thunks';
import { createAsset, deleteAsset } from '../../src/features/fleet/thunks';
import { voidMoves } from '../../src/features/moves/corrections';
import { assignBarges, dropBarges, placeBarges } from '../../src/features/moves/thunks';
import { setStaleMinutes } from '../../src/features/settings/thunks';
import { editAsset, runAutomaticSyncs, setRequestTimeout, signInAs } from '../support/phoneActions';

const STEP_COUNT = 70;
/** Enough failed syncs to use up the attempts of a change. */
const FAILED_SYNC_COUNT = 5;
const SHORT_TIMEOUT_MS = 5;

/**
 * Forwards requests, and calls `interceptReply` before each reply. A true result drops the reply.
 * While `isServerDown` is set, it answers 502 instead.
 */
async function startProxy(targetUrl) {
  const proxy = { interceptReply: null, isServerDown: false };
  const server = createServer((request, response) => {
    if (proxy.isServerDown) {
      response.writeHead(502).end();
      return;
    }
    const { method, headers } = request;
    const upstream = forwardRequest(targetUrl + request.url, { method, headers }, async reply => {
      const body = Buffer.concat(await reply.toArray());
      if (await proxy.interceptReply?.(method)) response.destroy();
      else response.writeHead(reply.statusCode, reply.headers).end(body);
    });
    request.pipe(upstream.on('error', () => response.destroy()));
  });
  return Object.assign(proxy, await listenOnLoopback(server));
}

function makeRandomEdit(phone, random, recordedMoves) {
  const move = random.pickItem(recordedMoves);
  const entries = selectEntries(phone.state);
  const asset = random.pickItem(entries)?.asset;
  const barge = random.pickItem(entries.filter(entry => entry.asset.type === 'barge'));
  const vessel = random.pickItem(entries.filter(entry => entry.asset.type === 'vessel'))?.asset;
  // A small range of asset numbers causes duplicate-number conflicts between phones.
  const number = `N-${random.pickInteger(1, 6)}`;
  const edits = [
    () => phone.dispatch(createAsset(buildBarge().id, { type: 'barge', number })),
    () => asset && editAsset(phone, asset, { name: `Name ${random.pickInteger(1, 1000)}` }),
    () => asset && editAsset(phone, asset, { number }),
    () => asset && random.pickInteger(1, 2) === 1 && phone.dispatch(deleteAsset(asset)),
    () => phone.dispatch(setStaleMinutes(random.pickInteger(5, 120))),
    () =>
      barge && phone.dispatch(placeBarges([barge], { lat: random.pickInteger(29, 45), lon: -91 })),
    ...Array(2).fill(() => move && phone.dispatch(voidMoves([move]))),
    ...Array(3).fill(() => barge && vessel && phone.dispatch(assignBarges([barge], vessel))),
    ...Array(3).fill(
      () => barge?.towingVessel && phone.dispatch(dropBarges([barge], barge.towingVessel)),
    ),
  ];
  return random.pickItem(edits)();
}

/**
 * Runs one sync in small pages, with `interceptReply` called once, before the first reply to
 * `method`.
 */
async function syncWithEvent({ phone, proxy }, method, interceptReply) {
  let interception;
  proxy.interceptReply = requestMethod => {
    if (requestMethod !== method || interception) return false;
    interception = interceptReply();
    return interception;
  };
  phone.store.dispatch(requestSizesChanged({ pageSize: 1, pushBatchSize: 2 }));
  await phone.dispatch(runManualSync());
  await interception;
  proxy.interceptReply = null;
}

/** Calls `interrupt` after the first page is received, while the next request is in flight. */
async function interruptPull(phone, interrupt) {
  phone.store.dispatch(requestSizesChanged({ pageSize: 1 }));
  const previousPull = phone.state.cache.partialPull;
  const sync = phone.dispatch(runManualSync());
  await Promise.race([sync, phone.waitForState(state => state.cache.partialPull !== previousPull)]);
  await interrupt();
  await sync;
}

async function syncDuringOutage({ phone, proxy }) {
  proxy.isServerDown = true;
  await runAutomaticSyncs(phone, FAILED_SYNC_COUNT);
  proxy.isServerDown = false;
}

/** The server may handle each request, but no reply arrives. */
async function syncWithTimeouts({ phone, proxy }) {
  proxy.interceptReply = () => new Promise(() => undefined);
  setRequestTimeout(phone, SHORT_TIMEOUT_MS);
  await runAutomaticSyncs(phone, FAILED_SYNC_COUNT);
  setRequestTimeout(phone, REQUEST_TIMEOUT_MS);
  proxy.interceptReply = null;
}

async function flapLink({ phone, proxy }) {
  proxy.interceptReply = () => true;
  for (let index = 0; index < FAILED_SYNC_COUNT; index += 1) {
    phone.setOnline(false);
    phone.setOnline(true);
    await phone.dispatch(runSync());
  }
  proxy.interceptReply = null;
}

async function switchUser(phone, user) {
  await phone.dispatch(signOut());
  await signInAs(phone, user);
}

function loadQueueState(phone, ownerKey) {
  return phone.dispatch((_dispatch, _getState, { queueStorage }) =>
    queueStorage.getState(ownerKey),
  );
}

/**
 * Runs random edits and faults on three phones with two users each, and then only automatic syncs.
 * Each of the resulting `authors` has one user's recorded `changes` and final `queue`.
 */
export async function runSimulation(serverUrl, seed) {
  const random = new SeededRandom(seed);
  const admin = await createAdmin(serverUrl);
  const vessels = await admin.createAssets([
    buildVessel({ number: 'V-1' }),
    buildVessel({ number: 'V-2' }),
    buildVessel({ number: 'V-3' }),
  ]);
  await admin.createAssets(buildBarges(6));
  const clients = [];
  for (const user of [admin, await admin.addMember('admin'), await admin.addMember('dispatcher')]) {
    const proxy = await startProxy(serverUrl);
    const users = [user, await admin.addMember('dispatcher')];
    clients.push({
      proxy,
      users,
      phone: await startPhone({ apiUrl: proxy.url, userId: user.userId }),
    });
  }
  const phones = clients.map(client => client.phone);
  const authorsByOwnerKey = new Map();

  async function recordEdit(phone) {
    const { cache, session } = phone.state;
    const author = authorsByOwnerKey.get(cache.ownerKey) ?? {
      phone,
      userId: session.account.member.user_id,
      changes: new Map(),
    };
    authorsByOwnerKey.set(cache.ownerKey, author);
    await makeRandomEdit(
      phone,
      random,
      listQueuedMoves([...author.changes.values()], author.userId),
    );
    for (const [id, { change }] of phone.state.queue.changes) {
      if (!author.changes.has(id)) author.changes.set(id, change);
    }
  }

  async function postRandomReport() {
    const fields = {
      lat: random.pickInteger(29, 45),
      reported_at: getTimeAgo(random.pickItem([0, 0, 20, 200])),
    };
    await admin.postReports([buildReport(random.pickItem(vessels), fields)]);
  }

  async function writeFromPhone(phone) {
    await recordEdit(phone);
    await phone.syncNow();
    await postRandomReport();
  }

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const client = random.pickItem(clients);
    const { phone } = client;
    const otherPhone = random.pickItem(phones.filter(other => other !== phone));
    const steps = [
      ...Array(15).fill(() => recordEdit(phone)),
      postRandomReport,
      () => phone.setOnline(!phone.state.sync.isDeviceOnline),
      () => Object.assign(phone.device, { clockErrorMs: random.pickInteger(-48, 48) * HOUR_MS }),
      () => phone.syncNow(),
      () => flapLink(client),
      () => syncWithTimeouts(client),
      () => syncDuringOutage(client),
      () => switchUser(phone, random.pickItem(client.users)),
      () => syncWithEvent(client, 'POST', () => switchUser(phone, random.pickItem(client.users))),
      () => syncWithEvent(client, 'POST', async () => true),
      () => syncWithEvent(client, 'GET', async () => true),
      () => syncWithEvent(client, 'GET', () => writeFromPhone(otherPhone)),
      () => syncWithEvent(client, 'POST', () => phone.restartApp()),
      () => interruptPull(phone, () => phone.dispatch(cancelDownload())),
      () => interruptPull(phone, () => phone.restartApp()),
    ];
    await random.pickItem(steps)();
  }

  for (const phone of [...phones, ...phones]) {
    // A download that the user paused resumes at the next start of the app.
    if (phone.state.sync.isDownloadPaused) await phone.restartApp();
    phone.setOnline(true);
    await runAutomaticSyncs(phone, 1);
  }
  await Promise.all(clients.map(client => client.proxy.stop()));
  const authors = await Promise.all(
    [...authorsByOwnerKey].map(async ([ownerKey, { phone, userId, changes }]) => ({
      userId,
      changes: [...changes.values()],
      queue: await loadQueueState(phone, ownerKey),
    })),
  );
  return { admin, phones, authors };
}
