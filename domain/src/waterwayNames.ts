const OPPOSITE_DIRECTIONS = {
  upbound: 'downbound',
  downbound: 'upbound',
  eastbound: 'westbound',
  westbound: 'eastbound',
} as const;

export type RiverDirection = keyof typeof OPPOSITE_DIRECTIONS;

/**
 * By the Corps of Engineers' `RIVER_NAME`, which is often truncated. `rising` is the direction in
 * which the miles increase. Without it, no direction is shown.
 */
const KNOWN_WATERWAYS: Record<
  string,
  { label: string; fullName?: string; rising?: RiverDirection }
> = {
  'MISSISSIPPI-LO': { label: 'LMR', fullName: 'Lower Mississippi', rising: 'upbound' },
  'MISSISSIPPI-UP': { label: 'UMR', fullName: 'Upper Mississippi', rising: 'upbound' },
  ILLINOIS: { label: 'ILR', fullName: 'Illinois', rising: 'upbound' },
  MISSOURI: { label: 'MOR', fullName: 'Missouri', rising: 'upbound' },
  TENNESSEE: { label: 'TNR', fullName: 'Tennessee', rising: 'upbound' },
  OHIO: { label: 'OHR', fullName: 'Ohio', rising: 'downbound' },
  CUMBERLAND: { label: 'Cumberland', rising: 'upbound' },
  ARKANSAS: { label: 'Arkansas', rising: 'upbound' },
  MONONGAHEL: { label: 'Monongahela', rising: 'upbound' },
  ALLEGHENY: { label: 'Allegheny', rising: 'upbound' },
  KANAWHA: { label: 'Kanawha', rising: 'upbound' },
  COLUMBIA: { label: 'Columbia', rising: 'upbound' },
  ATCHAFALAY: { label: 'Atchafalaya', rising: 'downbound' },
  'GIWW-WEST': { label: 'GIWW West', rising: 'westbound' },
  'GIWW-EAST': { label: 'GIWW East', rising: 'eastbound' },
  APALACHICO: { label: 'Apalachicola' },
  'BLACK WARR': { label: 'Black Warrior' },
  CHATTAHOOC: { label: 'Chattahoochee' },
  'IL WWY N.': { label: 'Illinois Waterway North' },
  'IL WWY SAG': { label: 'Illinois Waterway Sag' },
  'IWW-ALT': { label: 'GIWW Alternate' },
  'LITTLE TEN': { label: 'Little Tennessee' },
  'OUACHITA/B': { label: 'Ouachita-Black' },
  'TENN-TOMBI': { label: 'Tenn-Tom' },
};

export function getWaterwayLabel(name: string): string {
  return (
    KNOWN_WATERWAYS[name]?.label ??
    name.toLowerCase().replace(/\b[a-z]/g, letter => letter.toUpperCase())
  );
}

/** Set where the label is an abbreviation. */
export function getWaterwayFullName(name: string): string | undefined {
  return KNOWN_WATERWAYS[name]?.fullName;
}

export function getRiverDirection(name: string, isMileRising: boolean): RiverDirection | undefined {
  const rising = KNOWN_WATERWAYS[name]?.rising;
  return rising && (isMileRising ? rising : OPPOSITE_DIRECTIONS[rising]);
}
