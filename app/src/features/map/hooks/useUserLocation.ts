import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import type { Coordinate } from '@towboard/domain';

import { readItem, writeItems } from '../../../data/storage/items';
import { useServices } from '../../../hooks/useServices';
import type { Services } from '../../../services/types';

const PROMPTED_KEY = 'location-prompted';

/** Writes `PROMPTED_KEY` first, so that failing storage cannot cause a prompt at each start. */
async function requestPermissionOnce({ storage, location }: Services): Promise<void> {
  if (await readItem(storage, PROMPTED_KEY)) return;
  await writeItems(storage, { [PROMPTED_KEY]: 'true' });
  await location.requestPermission();
}

/** Kept in component state only, so it is never stored or sent. Null without the permission. */
export function useUserLocation(): Coordinate | null {
  const services = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [isPromptSettled, setIsPromptSettled] = useState(false);
  const [coordinate, setCoordinate] = useState<Coordinate | null>(null);
  const shouldWatch = isPromptSettled && isFocused && isForeground;

  useEffect(() => services.lifecycle.subscribe(setIsForeground), [services]);
  useEffect(() => {
    void Promise.allSettled([requestPermissionOnce(services)]).then(() => setIsPromptSettled(true));
  }, [services]);
  useEffect(
    () => (shouldWatch ? services.location.watchLocation(setCoordinate) : undefined),
    [services, shouldWatch],
  );

  return coordinate;
}
