import type { Coordinate } from '@towboard/domain';

export interface PlaceInputProps {
  /** The position of the vessel or the barge, near which the place probably is. */
  origin: Coordinate | undefined;
  onSelect: (place: Coordinate) => void;
}
