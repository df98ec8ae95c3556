import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinate, ModuleId } from '@towboard/domain';

export type BargeListName = 'approximate' | 'unpositioned' | 'elsewhere';

/** The screens inside a tab. */
export type TabStackParams = {
  FleetMap: { focus: Coordinate } | undefined;
  Board: undefined;
  BargeList: { name: BargeListName };
  Facility: { facilityId: string };
  FleetList: undefined;
  AssetDetail: { assetId: string };
  History: { assetId: string };
  Settings: undefined;
  Sync: undefined;
  Members: undefined;
  Ais: undefined;
  Modules: undefined;
  Module: { moduleId: ModuleId };
};

export type TabParams = Record<
  'MapTab' | 'BoardTab' | 'FleetTab' | 'SettingsTab',
  NavigatorScreenParams<TabStackParams>
>;

export type RootStackParams = {
  SignIn: undefined;
  WorkspaceSetup: undefined;
  QueueRecovery: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
  AssetForm: { assetId: string } | undefined;
  FacilityForm: { facilityId?: string; coordinate?: Coordinate } | undefined;
  Import: undefined;
  Feedback: undefined;
  ModuleRequest: { moduleId: ModuleId } | undefined;
};

export type AllParams = TabStackParams & TabParams & RootStackParams;

export type ScreenProps<Name extends keyof AllParams> = Pick<
  NativeStackScreenProps<AllParams, Name>,
  'route'
>;
