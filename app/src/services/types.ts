import type { ComponentType } from 'react';
import type { Metrics } from 'react-native-safe-area-context';

import type { Coordinate } from '@towboard/domain';

import type { MapViewProps } from './mapTypes';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every item or none, which the cache and the queue depend on. At most 999 items. */
  setMany(items: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type SecretName = 'session' | 'signed-out-sessions';

/** The platform's keystore. */
export interface SecretStore {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

export interface BackgroundScheduler {
  /** Asks the system to run `task` periodically in the background. Call it once, at start. */
  registerTask(task: () => Promise<void>): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state once it is known, and then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Tests again whether the server is reachable. Subscribers receive the result. */
  checkReachability(): void;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LocationService {
  /** Shows the system prompt, and resolves to whether the user granted the permission. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. Without the permission, `listener` is not called. */
  watchLocation(listener: (coordinate: Coordinate) => void): Unsubscribe;
}

export interface AuthorizationRequest {
  authorizationEndpoint: string;
  clientId: string;
  scope: string;
  nonce: string;
  redirectUri: string;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface SignInBrowser {
  /** Runs the authorization code flow with PKCE. Resolves to null when the user cancels. */
  requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationGrant | null>;
}

export interface PickedFile {
  name: string;
  /** 0 when the file's provider does not report a size. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Dismissing the share sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(fileName: string, content: string, mimeType: string): Promise<void>;
  copyText(text: string): void;
  readClipboardText(): Promise<string>;
}

/** Everything that needs a device. An entry point passes one implementation to `App`. */
export interface Services {
  /** The server's address. `App` validates it. */
  apiUrl: string;
  /** The safe area at start, so that the first frame need not wait for it. */
  initialWindowMetrics: Metrics | null;
  MapView: ComponentType<MapViewProps>;
  storage: KeyValueStorage;
  secretStore: SecretStore;
  backgroundScheduler: BackgroundScheduler;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  location: LocationService;
  signInBrowser: SignInBrowser;
  filePicker: FilePicker;
  sharing: Sharing;
  /** The device's clock in epoch milliseconds, which may be wrong. */
  getDeviceTime(): number;
}
