import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFocused } from '@react-navigation/native';

import { type Asset, searchItems } from '@towboard/domain';

import { FloatingCard } from '../../../components/FloatingCard';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { SheetHeader, TallSheet } from '../../../components/Sheet';
import { selectNow } from '../../../data/clock/slice';
import { type FleetEntry, getEntryLocation } from '../../../data/fleet/entries';
import {
  getGroupStatus,
  type PositionStatus,
  selectEntries,
  selectGroups,
  selectStaleMinutes,
  selectVesselPositions,
} from '../../../data/fleet/selectors';
import { formatQuantity } from '../../../formatting';
import { useIsDark } from '../../../hooks/usePalette';
import { useAppSelector } from '../../../hooks/useStore';
import { useThrottledValue } from '../../../hooks/useThrottledValue';
import { useAppNavigation, useOpenAsset } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { AssetList } from '../../fleet/components/AssetList';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { canZoomSplit, MIN_SEPARABLE_SPAN_DEGREES } from '../clusters';
import { Legend } from '../components/Legend';
import { MapResults } from '../components/MapResults';
import { createUserLocationMarker, toMapViewMarker } from '../components/mapViewMarkers';
import { QuickView } from '../components/QuickView';
import { RiverMap } from '../components/RiverMap';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapFilters } from '../hooks/useMapFilters';
import { useUserLocation } from '../hooks/useUserLocation';
import { selectMarkers } from '../selectors';

const CONTROL_MARGIN = 12;
const MARKER_THROTTLE_MS = 100;

type OpenSheet = { assetId: string } | { entries: FleetEntry[] } | null;

export function FleetMapScreen({ route }: ScreenProps<'FleetMap'>): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const openAsset = useOpenAsset();
  const insets = useSafeAreaInsets();
  const isDark = useIsDark();
  const userLocation = useUserLocation();
  const focus = route.params?.focus;
  const camera = useMapCamera(focus);
  const { search, options, applyStatusFilter } = useMapFilters(camera.viewport, focus);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  // After a match is chosen, the list stays closed so that it does not cover the match's marker.
  const [completedSearchText, setCompletedSearchText] = useState<string | null>(null);

  const entries = useAppSelector(selectEntries);
  const groups = useAppSelector(selectGroups);
  const nowMs = useAppSelector(selectNow);
  const staleMinutes = useAppSelector(selectStaleMinutes);
  const vesselPositions = useAppSelector(selectVesselPositions);
  const markers = useThrottledValue(
    useAppSelector(state => selectMarkers(state, options)),
    MARKER_THROTTLE_MS,
  );
  const fleetMarkers = useMemo(
    () => markers.map(marker => toMapViewMarker(marker, isDark)),
    [markers, isDark],
  );

  // The quick view has no backdrop, so the user can leave the screen while it is open.
  if (sheet && !isFocused) setSheet(null);

  function showStatus(status: PositionStatus | null): void {
    applyStatusFilter(status);
    const matchingGroups = groups.filter(
      group => getGroupStatus(group, nowMs, staleMinutes) === status,
    );
    if (matchingGroups.length > 0) {
      camera.showCoordinates(matchingGroups.map(group => group.position));
    }
  }

  function showAsset(asset: Asset): void {
    const entry = entries.find(candidate => candidate.asset.id === asset.id);
    const location = entry && getEntryLocation(entry, vesselPositions);
    if (location) camera.showAboveQuickView(location.position);
    setSheet({ assetId: asset.id });
    setCompletedSearchText(search.text || null);
  }

  function showFirstMatch(): void {
    const [match] = searchItems(entries, search.text);
    if (match) showAsset(match.asset);
  }

  function handleMarkerPress(markerId: string): void {
    const marker = markers.find(({ id }) => id === markerId);
    if (!marker) return;
    const { items } = marker.cluster;
    if (canZoomSplit(marker.cluster)) {
      camera.showCoordinates(
        items.map(item => item.coordinate),
        MIN_SEPARABLE_SPAN_DEGREES,
      );
    } else if (marker.assetId) {
      setSheet({ assetId: marker.assetId });
    } else if (items.length === 1 && items[0].facility) {
      navigation.push('Facility', { facilityId: items[0].id });
    } else {
      setSheet({ entries: items.flatMap(item => item.entries) });
    }
  }

  function openAssetDetail(asset: Asset): void {
    setSheet(null);
    openAsset(asset);
  }

  return (
    <View style={styles.screen}>
      <RiverMap
        ref={camera.mapRef}
        initialBounds={camera.initialBounds}
        markers={
          userLocation ? [createUserLocationMarker(userLocation), ...fleetMarkers] : fleetMarkers
        }
        isInteractive
        onViewportChange={camera.handleViewportChange}
        onMarkerPress={handleMarkerPress}
      />
      <View style={[styles.controls, { top: insets.top + CONTROL_MARGIN }]}>
        <FloatingCard>
          <SearchField
            label="Find a barge or vessel"
            search={search}
            onSubmit={showFirstMatch}
            onFocus={() => setCompletedSearchText(null)}
          />
        </FloatingCard>
        <SyncBanner isFloating />
        {!sheet && search.text !== completedSearchText && (
          <MapResults options={options} onAssetPress={showAsset} />
        )}
      </View>
      <View style={[styles.controls, styles.bottomControls]}>
        <View style={styles.buttons}>
          {userLocation && (
            <IconButton
              isFloating
              icon="crosshairs-gps"
              label="Go to my location"
              onPress={() => camera.showCoordinates([userLocation])}
            />
          )}
          <IconButton
            isFloating
            icon="fit-to-screen-outline"
            label="Fit the fleet"
            onPress={camera.showFleet}
          />
        </View>
        {entries.length > 0 && <Legend filter={options.statusFilter} onFilterChange={showStatus} />}
      </View>
      {sheet && 'assetId' in sheet && (
        <QuickView
          assetId={sheet.assetId}
          onOpenAsset={openAssetDetail}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet && 'entries' in sheet && (
        <TallSheet onClose={() => setSheet(null)}>
          <SheetHeader
            title={`${formatQuantity(sheet.entries.length, 'asset')} here`}
            onClose={() => setSheet(null)}
          />
          <AssetList
            isInSheet
            entries={sheet.entries}
            onPress={({ id }) => setSheet({ assetId: id })}
          />
        </TallSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    position: 'absolute',
    left: CONTROL_MARGIN,
    right: CONTROL_MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
  // The map's logo and legal link, along its bottom edge, must stay visible.
  bottomControls: { bottom: 34 },
  buttons: { alignSelf: 'flex-end', gap: 8 },
});
