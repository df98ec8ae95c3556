import type { Coordinate } from '@towboard/domain';

export interface CoordinateInputProps {
  /** The position of the vessel or the barge, near which the coordinate probably is. */
  origin: Coordinate | undefined;
  onSelect: (coordinate: Coordinate) => void;
}
