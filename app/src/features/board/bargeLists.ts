import type { Tile } from '../../components/IconTile';
import type { BargeListName } from '../../navigation/types';

export const BARGE_LISTS: Record<BargeListName, { title: string; tile: Tile }> = {
  approximate: {
    title: 'Approximate position',
    tile: { icon: 'map-marker-question', tint: 'slate' },
  },
  unpositioned: { title: 'No position', tile: { icon: 'map-marker-off', tint: 'slate' } },
  elsewhere: { title: 'At no location', tile: { icon: 'anchor', tint: 'slate' } },
};
