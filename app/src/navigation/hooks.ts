import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Asset } from '@towboard/domain';

import type { AllParams } from './types';

export function useAppNavigation(): NativeStackNavigationProp<AllParams> {
  return useNavigation();
}

export function useOpenAsset(): (asset: Asset) => void {
  const navigation = useAppNavigation();
  return useCallback(asset => navigation.push('AssetDetail', { assetId: asset.id }), [navigation]);
}
