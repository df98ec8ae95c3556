import { randomUUID } from 'node:crypto';

import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { PageRequest } from '@towboard/app/data/api/client';
import {
  type Change,
  type ChangeResult,
  type ChangesReply,
  DEFAULT_REDIRECT_URI,
  type Invite,
  MAX_CHANGES_PER_REQUEST,
  MAX_PAGE_SIZE,
  type Member,
  type MembershipReply,
  type MovePage,
  type Position,
  type Role,
  type SessionReply,
  type SignInRequest,
  type SyncPage,
} from '@towboard/domain';
import type { IngestCounts } from '@towboard/server/ais/ReportBatch';

import { type AssetPayload, buildAssetCreate, getTimeAgo, type JsonReport } from './builders';

export const TEST_INGEST_TOKEN = 'test-ingest-token';

/** Older than any move or edit in a test. */
const ASSET_AGE_MINUTES = 100 * 24 * 60;

/** For the mock issuer and the fake API, whose authorization code is the JSON of the claims. */
export function buildSignInRequest(claims: object): SignInRequest {
  const nonce = randomUUID();
  return {
    code: JSON.stringify({ nonce, ...claims }),
    code_verifier: 'verifier',
    redirect_uri: DEFAULT_REDIRECT_URI,
    nonce,
  };
}

/** Calls the API directly, as one user. A route is a method and a path, such as "GET /sync". */
export class TestClient {
  readonly apiUrl: string;
  readonly userId: string;
  token: string | null = null;
  member: Member | null = null;

  constructor(apiUrl: string, userId = `user-${randomUUID().slice(0, 8)}`) {
    this.apiUrl = apiUrl;
    this.userId = userId;
  }

  /** Resolves for any status. */
  sendRequest(
    route: string,
    data?: unknown,
    config: AxiosRequestConfig = {},
  ): Promise<AxiosResponse> {
    const [method, url] = route.split(' ');
    const headers = { Authorization: this.token && `Bearer ${this.token}`, ...config.headers };
    return axios.request({
      ...config,
      baseURL: this.apiUrl,
      method,
      url,
      data,
      headers,
      validateStatus: null,
    });
  }

  /** Rejects unless the status is 2xx. */
  async fetchReply<Reply>(
    route: string,
    data?: unknown,
    config?: AxiosRequestConfig,
  ): Promise<Reply> {
    const response = await this.sendRequest(route, data, config);
    if (response.status >= 300) {
      throw new Error(`${route} returned ${response.status}: ${JSON.stringify(response.data)}`);
    }
    return response.data;
  }

  async signIn(): Promise<this> {
    const request = buildSignInRequest({ sub: this.userId, name: this.userId });
    ({ token: this.token, member: this.member } = await this.fetchReply<SessionReply>(
      'POST /auth/session',
      request,
    ));
    return this;
  }

  async createWorkspace(name = 'River Towing'): Promise<this> {
    this.member = (await this.fetchReply<MembershipReply>('POST /workspaces', { name })).member;
    return this;
  }

  async createInviteCode(role: Role): Promise<string> {
    return (await this.fetchReply<Invite>('POST /invites', { role })).code;
  }

  async addMember(role: Role, userId?: string): Promise<TestClient> {
    const client = await new TestClient(this.apiUrl, userId).signIn();
    const code = await this.createInviteCode(role);
    client.member = (
      await client.fetchReply<MembershipReply>('POST /invites/redeem', { code })
    ).member;
    return client;
  }

  async postChanges(changes: readonly Change[]): Promise<ChangeResult[]> {
    const results: ChangeResult[] = [];
    for (let index = 0; index < changes.length; index += MAX_CHANGES_PER_REQUEST) {
      const batch = changes.slice(index, index + MAX_CHANGES_PER_REQUEST);
      results.push(
        ...(await this.fetchReply<ChangesReply>('POST /changes', { changes: batch })).results,
      );
    }
    return results;
  }

  async postChange(change: Change): Promise<ChangeResult | undefined> {
    return (await this.postChanges([change]))[0];
  }

  /** Rejects unless every change is accepted. */
  async applyChanges(changes: readonly Change[]): Promise<void> {
    const refusal = (await this.postChanges(changes)).find(result => result.status !== 200);
    if (refusal) throw new Error(`A change was refused: ${JSON.stringify(refusal)}`);
  }

  async createAssets(assets: AssetPayload[]): Promise<AssetPayload[]> {
    await this.applyChanges(
      assets.map(asset => buildAssetCreate(asset, getTimeAgo(ASSET_AGE_MINUTES))),
    );
    return assets;
  }

  getPage(params: Partial<PageRequest> = {}): Promise<SyncPage> {
    return this.fetchReply('GET /sync', undefined, { params: { limit: MAX_PAGE_SIZE, ...params } });
  }

  getMovePage(
    asset: { id: string },
    params: { cursor?: string; limit?: number } = {},
  ): Promise<MovePage> {
    return this.fetchReply('GET /moves', undefined, { params: { asset_id: asset.id, ...params } });
  }

  async findPosition(asset: { id: string }): Promise<Position | undefined> {
    return (await this.getPage()).positions.find(position => position.asset_id === asset.id);
  }

  /** A string is posted as NMEA, and anything else as JSON. */
  postAisBody(body: string | object): Promise<IngestCounts> {
    const contentType = typeof body === 'string' ? 'text/plain' : 'application/json';
    return this.fetchReply('POST /ais/positions', body, {
      headers: { Authorization: `Bearer ${TEST_INGEST_TOKEN}`, 'Content-Type': contentType },
    });
  }

  postReports(positions: JsonReport[]): Promise<IngestCounts> {
    return this.postAisBody({ positions });
  }
}

/** The admin of a new, empty workspace. */
export async function createAdmin(apiUrl: string): Promise<TestClient> {
  const client = await new TestClient(apiUrl).signIn();
  return client.createWorkspace();
}
