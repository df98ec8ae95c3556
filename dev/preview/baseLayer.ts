import L from 'leaflet';
import { feature } from 'topojson-client';
import statesJson from 'us-atlas/states-10m.json?raw';

const STATE_OUTLINES = feature(JSON.parse(statesJson), 'states');

export const LIGHT_COLORS = { water: '#B9D6EE', land: '#E9EDE4', border: '#8FB0CF' };
export const DARK_COLORS = { water: '#0E1B2C', land: '#252D38', border: '#4A6480' };

/** State outlines from a package, so that the preview loads no hosted tiles. */
export function createBaseLayer(colors: typeof LIGHT_COLORS): L.Layer {
  const options = { interactive: false, pane: 'tilePane' };
  const style = { color: colors.border, weight: 1, fillColor: colors.land, fillOpacity: 1 };
  return L.geoJSON(STATE_OUTLINES, { ...options, style });
}
