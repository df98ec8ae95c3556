import {
  type Account,
  type AuthConfig,
  type Change,
  type ChangesReply,
  type Feedback,
  type Invite,
  type Member,
  type MembershipReply,
  type MileMarkersReply,
  type ModuleRequest,
  type ModuleWithdrawal,
  type MovePage,
  type Role,
  SECOND_MS,
  type SessionReply,
  type SignInRequest,
  type SyncPage,
  type VersionReply,
  WORKSPACE_HEADER,
} from '@towboard/domain';

import { hasErrorCode, RequestError } from './errors';
import { type HttpRequest, sendWithTimeout } from './timeout';

export const REQUEST_TIMEOUT_MS = 20_000;

interface ApiSession {
  token: string;
  workspaceId: string | undefined;
  /** Called on a 401, before the request rejects. */
  onUnauthenticated(): Promise<void>;
}

export interface PageRequest {
  since: number;
  cursor?: string;
  limit: number;
  wait_seconds?: number;
}

/** Methods reject with a `RequestError`. `session` is null for the requests of a sign-in. */
export class ApiClient {
  private readonly apiUrl: string;
  private readonly timeoutMs: number;
  private readonly session: ApiSession | null;

  constructor(apiUrl: string, timeoutMs: number, session: ApiSession | null) {
    this.apiUrl = apiUrl;
    this.timeoutMs = timeoutMs;
    this.session = session;
  }

  getAuthConfig(): Promise<AuthConfig> {
    return this.sendRequest({ url: '/auth/config' }, 'client_id');
  }

  createSession(data: SignInRequest): Promise<SessionReply> {
    return this.sendRequest({ method: 'POST', url: '/auth/session', data }, 'token');
  }

  getAccount(signal?: AbortSignal): Promise<Account> {
    return this.sendRequest({ url: '/auth/session', signal }, 'user');
  }

  deleteSession(signal: AbortSignal): Promise<void> {
    return this.sendRequest({ method: 'DELETE', url: '/auth/session', signal });
  }

  createWorkspace(name: string): Promise<MembershipReply> {
    return this.sendRequest({ method: 'POST', url: '/workspaces', data: { name } }, 'member');
  }

  createInvite(role: Role): Promise<Invite> {
    return this.sendRequest({ method: 'POST', url: '/invites', data: { role } }, 'expires_at');
  }

  listInvites(): Promise<{ invites: Invite[] }> {
    return this.sendRequest({ url: '/invites' }, 'invites');
  }

  deleteInvite(code: string): Promise<void> {
    return this.sendRequest({ method: 'DELETE', url: `/invites/${code}` });
  }

  redeemInvite(code: string): Promise<MembershipReply> {
    return this.sendRequest({ method: 'POST', url: '/invites/redeem', data: { code } }, 'member');
  }

  updateMemberRole(memberId: string, role: Role): Promise<Member> {
    return this.sendRequest(
      { method: 'PATCH', url: `/members/${memberId}`, data: { role } },
      'role',
    );
  }

  deleteMember(memberId: string): Promise<void> {
    return this.sendRequest({ method: 'DELETE', url: `/members/${memberId}` });
  }

  createAisToken(): Promise<{ token: string }> {
    return this.sendRequest({ method: 'POST', url: '/ais/token' }, 'token');
  }

  getSyncPage(params: PageRequest, signal: AbortSignal): Promise<SyncPage> {
    const timeoutMs = (params.wait_seconds ?? 0) * SECOND_MS + this.timeoutMs;
    return this.sendRequest({ url: '/sync', params, signal }, 'next_since', timeoutMs);
  }

  getMileMarkers(signal: AbortSignal): Promise<MileMarkersReply> {
    return this.sendRequest({ url: '/mile-markers', signal }, 'waterways');
  }

  getMovePage(assetId: string, cursor?: string): Promise<MovePage> {
    return this.sendRequest({ url: '/moves', params: { asset_id: assetId, cursor } }, 'moves');
  }

  postChanges(changes: Change[], signal: AbortSignal): Promise<ChangesReply> {
    // Omits the local fields of a queued change, such as `description`.
    const data = {
      changes: changes.map(({ id, entity, op, payload, created_at }) => ({
        id,
        entity,
        op,
        payload,
        created_at,
      })),
    };
    return this.sendRequest({ method: 'POST', url: '/changes', data, signal }, 'results');
  }

  postFeedback(data: Feedback, signal: AbortSignal): Promise<{ id: string }> {
    return this.sendRequest({ method: 'POST', url: '/feedback', data, signal }, 'id');
  }

  postModuleInterest(data: ModuleRequest, signal: AbortSignal): Promise<VersionReply> {
    return this.sendRequest({ method: 'POST', url: '/module-interest', data, signal }, 'version');
  }

  deleteModuleInterest(withdrawal: ModuleWithdrawal, signal: AbortSignal): Promise<VersionReply> {
    const url = `/module-interest/${withdrawal.module}`;
    return this.sendRequest(
      { method: 'DELETE', url, params: { id: withdrawal.id }, signal },
      'version',
    );
  }

  /**
   * A captive portal answers 200 to anything, so a reply must have `expectedField`, or be a 204
   * where no field is expected.
   */
  private async sendRequest<Reply>(
    request: HttpRequest,
    expectedField?: NoInfer<keyof Reply>,
    timeoutMs = this.timeoutMs,
  ): Promise<Reply> {
    const headers = {
      Authorization: this.session && `Bearer ${this.session.token}`,
      [WORKSPACE_HEADER]: this.session?.workspaceId,
    };
    const { status, data } = await sendWithTimeout<Reply>(
      { ...request, baseURL: this.apiUrl, headers },
      timeoutMs,
    ).catch(async (error: unknown) => {
      if (hasErrorCode(error, 'unauthenticated')) await this.session?.onUnauthenticated();
      throw error;
    });
    const isApiReply = expectedField ? data?.[expectedField] !== undefined : status === 204;
    if (!isApiReply) {
      throw new RequestError('unreachable', `The reply to ${request.url} is not the API's`);
    }
    return data;
  }
}
