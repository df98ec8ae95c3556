import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { Hero } from '../../../components/Hero';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { StatusLabel } from '../../../components/StatusLabel';
import { selectFacilities } from '../../../data/fleet/facilities';
import { describeRiverPosition } from '../../../data/fleet/geography';
import { selectUnsentSubjectKeys } from '../../../data/queue/selectors';
import { formatQuantity, joinDetails } from '../../../formatting';
import { usePermission } from '../../../hooks/usePermission';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation, useOpenAsset, useShowOnMap } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { FACILITY_TILE, UNSENT_STYLE } from '../../fleet/appearance';
import { AssetList } from '../../fleet/components/AssetList';
import { ShareButton } from '../../sharing/ShareButton';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { selectFacilityBarges } from '../selectors';

export function FacilityScreen({ route }: ScreenProps<'Facility'>): ReactElement {
  const { facilityId } = route.params;
  const navigation = useAppNavigation();
  const openAsset = useOpenAsset();
  const showOnMap = useShowOnMap();
  const canEdit = usePermission('editFacilities');
  const facility = useAppSelector(state => selectFacilities(state).get(facilityId));
  const barges = useAppSelector(state => selectFacilityBarges(state, facilityId), shallowEqual);
  const riverPosition = useAppSelector(state => facility && describeRiverPosition(state, facility));
  const isUnsent = useAppSelector(state => selectUnsentSubjectKeys(state).has(facilityId));

  if (!facility) {
    return (
      <ScreenLayout header={<StackHeader title="Location" />}>
        <SyncBanner />
        <Hero
          tile={FACILITY_TILE}
          title="This location isn’t on the Board"
          message="Its barges are still in the Fleet list."
        />
      </ScreenLayout>
    );
  }

  const header = (
    <StackHeader title={facility.name}>
      <ShareButton title={facility.name} entries={barges} />
      {canEdit && (
        <IconButton
          icon="pencil"
          label="Edit"
          onPress={() => navigation.navigate('FacilityForm', { facilityId })}
        />
      )}
    </StackHeader>
  );
  return (
    <ScreenLayout header={header} hasOwnList>
      <SyncBanner />
      <ListGroup>
        <ListRow
          tile={FACILITY_TILE}
          label={joinDetails([riverPosition, formatQuantity(barges.length, 'barge')])}
          labelVariant="strong"
          detail={`Within ${facility.radius_miles} mi, longest stay first`}
          status={isUnsent && <StatusLabel {...UNSENT_STYLE} />}
          hasChevron
          onPress={() => showOnMap(facility)}
        />
      </ListGroup>
      <AssetList
        entries={barges}
        hasSharedLocation
        onPress={openAsset}
        emptyState={
          <ListRow
            label="No barges here"
            detail="A barge appears when it is dropped or placed here."
          />
        }
      />
    </ScreenLayout>
  );
}
