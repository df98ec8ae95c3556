import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Asset, Coordinate } from '@towboard/domain';

import type { AllParams } from './types';

export function useAppNavigation(): NativeStackNavigationProp<AllParams> {
  return useNavigation();
}

export function useOpenAsset(): (asset: Asset) => void {
  const navigation = useAppNavigation();
  return useCallback(asset => navigation.push('AssetDetail', { assetId: asset.id }), [navigation]);
}

/** `focus` is a copy, because the Fleet Map moves only when that parameter's identity changes. */
export function useShowOnMap(): (coordinate: Coordinate) => void {
  const navigation = useAppNavigation();
  return ({ lat, lon }) =>
    navigation.navigate('MapTab', {
      screen: 'FleetMap',
      params: { focus: { lat, lon } },
      pop: true,
    });
}
