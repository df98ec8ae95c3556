import { connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { type Listener, listenOnLoopback } from './listen';

const SEGMENT_BYTE_COUNT = 1460;

export interface LinkProfile {
  kilobitsPerSecond: number;
  roundTripMs: number;
}

export const UNLIMITED_LINK: LinkProfile = { kilobitsPerSecond: Infinity, roundTripMs: 0 };

export interface Link extends Listener {
  setProfile(profile: LinkProfile): void;
  setConnected(isConnected: boolean): void;
  /** Counts both directions. */
  getByteCount(): number;
}

/** All connections share a direction's bandwidth. */
interface Direction {
  busyUntilMs: number;
}

async function sleepUntil(timeMs: number): Promise<void> {
  if (timeMs > performance.now()) await sleep(timeMs - performance.now());
}

/** A TCP proxy with limited bandwidth and added latency. It models no handshake or packet loss. */
export async function startLink(targetUrl: string, initialProfile = UNLIMITED_LINK): Promise<Link> {
  const { hostname, port } = new URL(targetUrl);
  const upload = { busyUntilMs: 0 };
  const download = { busyUntilMs: 0 };
  let profile = initialProfile;
  let isConnected = true;
  let byteCount = 0;

  function forwardData(source: Socket, destination: Socket, direction: Direction): void {
    let transmission = Promise.resolve();
    let delivery = Promise.resolve();

    // Reserves bandwidth for one segment at a time, so that an aborted reply frees the link.
    async function transmitSegment(segment: Buffer, readyAtMs: number): Promise<void> {
      if (destination.destroyed) return;
      direction.busyUntilMs =
        Math.max(direction.busyUntilMs, readyAtMs) +
        (segment.length * 8) / profile.kilobitsPerSecond;
      const sentAtMs = direction.busyUntilMs;
      delivery = delivery.then(async () => {
        await sleepUntil(sentAtMs + profile.roundTripMs / 2);
        if (destination.destroyed) return;
        byteCount += segment.length;
        destination.write(segment);
      });
      await sleepUntil(sentAtMs);
    }

    source.on('data', data => {
      const readyAtMs = performance.now();
      for (let offset = 0; offset < data.length; offset += SEGMENT_BYTE_COUNT) {
        const segment = data.subarray(offset, offset + SEGMENT_BYTE_COUNT);
        transmission = transmission.then(() => transmitSegment(segment, readyAtMs));
      }
    });
    source.on('close', async () => {
      await transmission;
      await delivery;
      destination.destroySoon();
    });
    source.on('error', () => destination.destroy());
  }

  const listener = await listenOnLoopback(
    createServer({ noDelay: true }, client => {
      if (!isConnected) {
        client.destroy();
        return;
      }
      const target = connect({ host: hostname, port: Number(port), noDelay: true });
      forwardData(client, target, upload);
      forwardData(target, client, download);
    }),
  );

  function cutConnections(): void {
    listener.cutConnections();
    upload.busyUntilMs = 0;
    download.busyUntilMs = 0;
  }

  return {
    ...listener,
    cutConnections,
    getByteCount: () => byteCount,
    setProfile(nextProfile) {
      profile = nextProfile;
    },
    setConnected(shouldConnect) {
      isConnected = shouldConnect;
      if (!isConnected) cutConnections();
    },
  };
}
