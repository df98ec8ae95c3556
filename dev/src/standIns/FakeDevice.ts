import { EventEmitter } from 'node:events';

import type { PickedFile, SecretName, Services, Unsubscribe } from '@towboard/app/services/types';
import type { Coordinate } from '@towboard/domain';

import { MemoryStorage } from './MemoryStorage';

export function createPickedFile(content: string | Buffer, name = 'fleet.csv'): PickedFile {
  return {
    name,
    byteCount: Buffer.byteLength(content),
    readBytes: async () => Uint8Array.from(Buffer.from(content)),
  };
}

/** An in-memory phone for tests and benchmarks. Its fields set and record what the services do. */
export class FakeDevice {
  storage = new MemoryStorage();
  secrets = new Map<SecretName, string>();
  /** The task that the app registered. A test calls it in place of the system. */
  runBackgroundTask: (() => Promise<void>) | null = null;
  clockErrorMs = 0;
  /** Who signs in at the identity provider. Null cancels the sign-in. */
  userId: string | null;
  /** Null denies the location permission. */
  location: Coordinate | null = null;
  locationPromptCount = 0;
  fileToPick: PickedFile | null = null;
  sharedText: string | null = null;
  clipboardText: string | null = null;
  private isOnline = true;
  private readonly events = new EventEmitter();

  constructor(userId: string | null) {
    this.userId = userId;
  }

  get token(): string | null {
    return this.secrets.get('session') ?? null;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.events.emit('connectivity', isOnline);
  }

  setForeground(isForeground: boolean): void {
    this.events.emit('lifecycle', isForeground);
  }

  /** Each call is a new start of the app. Like a killed process, the last one can write no more. */
  createServices(apiUrl: string): Services {
    this.storage = new MemoryStorage(this.storage.items);
    const secrets = new Map(this.secrets);
    this.secrets = secrets;
    return {
      apiUrl,
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 360, height: 740 },
        insets: { top: 24, bottom: 16, left: 0, right: 0 },
      },
      MapView: () => null,
      storage: this.storage,
      getDeviceTime: () => Date.now() + this.clockErrorMs,
      secretStore: {
        getSecret: async name => secrets.get(name) ?? null,
        setSecret: async (name, value) => void secrets.set(name, value),
        deleteSecret: async name => void secrets.delete(name),
      },
      backgroundScheduler: {
        registerTask: task => {
          this.runBackgroundTask = task;
        },
      },
      connectivity: {
        subscribe: listener => {
          listener(this.isOnline);
          return this.addListener('connectivity', listener);
        },
        checkReachability: () => this.setOnline(this.isOnline),
      },
      lifecycle: { subscribe: listener => this.addListener('lifecycle', listener) },
      location: {
        requestPermission: async () => {
          this.locationPromptCount += 1;
          return this.location !== null;
        },
        watchLocation: listener => {
          if (this.location) listener(this.location);
          return () => undefined;
        },
      },
      signInBrowser: {
        requestAuthorization: async ({ nonce, redirectUri }) => {
          if (this.userId === null) return null;
          const code = JSON.stringify({ sub: this.userId, name: this.userId, nonce });
          return { code, codeVerifier: 'verifier', redirectUri };
        },
      },
      filePicker: { pickFile: async () => this.fileToPick },
      sharing: {
        shareText: async text => {
          this.sharedText = text;
        },
        shareFile: async (_fileName, content) => {
          this.sharedText = content;
        },
        readClipboardText: async () => this.clipboardText ?? '',
        copyText: text => {
          this.clipboardText = text;
        },
      },
    };
  }

  private addListener(eventName: string, listener: (value: boolean) => void): Unsubscribe {
    this.events.on(eventName, listener);
    return () => {
      this.events.off(eventName, listener);
    };
  }
}
