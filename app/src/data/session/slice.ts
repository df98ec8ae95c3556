import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '@towboard/domain';

export interface Session {
  token: string;
  account: Account;
}

export interface SessionState {
  status: 'restoring' | 'signed_out' | 'signed_in' | 'queue_unreadable';
  token: string | null;
  account: Account | null;
  /** Tells the user why they are back at sign-in or workspace set-up. */
  notice: string | null;
}

interface SignedInPayload {
  session: Session;
  /** The size of the first sync that follows, or 0 when it is unknown or there is none. */
  expectedAssetCount: number;
}

const initialState: SessionState = {
  status: 'restoring',
  token: null,
  account: null,
  notice: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(_state, { payload }: PayloadAction<SignedInPayload>): SessionState {
      return { status: 'signed_in', ...payload.session, notice: null };
    },
    signedOut(_state, { payload: notice }: PayloadAction<string | null>): SessionState {
      return { status: 'signed_out', token: null, account: null, notice };
    },
    membershipEnded(state, { payload: notice }: PayloadAction<string>) {
      if (state.account) state.account.member = null;
      state.notice = notice;
    },
    queueLoadFailed(_state, { payload: session }: PayloadAction<Session>): SessionState {
      return { status: 'queue_unreadable', ...session, notice: null };
    },
  },
});

export const { membershipEnded, queueLoadFailed, signedIn, signedOut } = sessionSlice.actions;
