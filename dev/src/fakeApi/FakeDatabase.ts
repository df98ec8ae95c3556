import { randomUUID } from 'node:crypto';

import type { Request } from 'express';

import {
  type Account,
  encodeWaterways,
  hasPermission,
  type Member,
  type MembershipReply,
  type MileMarker,
  type MileMarkersReply,
  type Permission,
  type Role,
  type StoredInvite,
  toTimestamp,
  type User,
} from '@towboard/domain';
import { authorizeMember } from '@towboard/server/auth/authorization';
import { getBearerToken } from '@towboard/server/auth/tokens';
import { ApiError } from '@towboard/server/http/errors';

import type { FakeWorkspace } from './FakeWorkspace';

export class FakeDatabase {
  readonly usersByToken = new Map<string, User>();
  readonly workspaces = new Map<string, FakeWorkspace>();
  readonly invites = new Map<string, StoredInvite & { created_by: string }>();

  mileMarkers: MileMarkersReply = { version: null, waterways: [] };

  replaceMileMarkers(markers: readonly MileMarker[]): void {
    this.mileMarkers = { version: randomUUID(), waterways: encodeWaterways(markers) };
  }

  getWorkspace(workspaceId: string): FakeWorkspace {
    const workspace = this.workspaces.get(workspaceId);
    if (!workspace) throw new Error(`No workspace has the id ${workspaceId}`);
    return workspace;
  }

  findMember(user: User): Member | null {
    const members = [...this.workspaces.values()].flatMap(workspace => workspace.members);
    return members.find(member => member.user_id === user.id) ?? null;
  }

  requireAccount(request: Request): Account {
    const user = this.usersByToken.get(getBearerToken(request));
    if (!user) throw new ApiError('unauthenticated', 'The session has ended');
    return { user, member: this.findMember(user) };
  }

  requireNonMember(request: Request): User {
    const { user, member } = this.requireAccount(request);
    if (member) throw new ApiError('already_a_member', 'The user already belongs to a workspace');
    return user;
  }

  requireMember(
    request: Request,
    permission?: Permission,
  ): { member: Member; workspace: FakeWorkspace } {
    const member = authorizeMember(this.requireAccount(request).member, request, permission);
    return { member, workspace: this.getWorkspace(member.workspace_id) };
  }

  addMember(workspace: FakeWorkspace, user: User, role: Role): MembershipReply {
    const member = {
      ...user,
      id: randomUUID(),
      workspace_id: workspace.id,
      user_id: user.id,
      role,
      joined_at: toTimestamp(Date.now()),
    };
    workspace.members.push(member);
    workspace.incrementRecordsVersion();
    return { workspace: workspace.getRecord(), member, asset_count: workspace.fleet.assetCount };
  }

  updateMemberRole(workspace: FakeWorkspace, member: Member, role: Role): void {
    member.role = role;
    workspace.incrementRecordsVersion();
    if (!hasPermission(role, 'manageMembers')) this.deleteUnusedInvitesByCreator(member);
  }

  removeMember(workspace: FakeWorkspace, member: Member): void {
    workspace.members = workspace.members.filter(other => other !== member);
    workspace.incrementRecordsVersion();
    this.deleteUnusedInvitesByCreator(member);
  }

  private deleteUnusedInvitesByCreator(creator: Member): void {
    for (const [code, invite] of this.invites) {
      if (invite.created_by === creator.user_id && !invite.used_by) this.invites.delete(code);
    }
  }
}
