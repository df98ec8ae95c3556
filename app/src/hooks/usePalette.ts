import { createContext, useContext } from 'react';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../theme';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useIsDark(): boolean {
  return usePalette() === DARK_PALETTE;
}
