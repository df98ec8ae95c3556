import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { FleetEntry } from '../../../data/fleet/entries';
import { selectBargeFacility } from '../../../data/fleet/facilities';
import { describeRiverPosition } from '../../../data/fleet/geography';
import { usePermission } from '../../../hooks/usePermission';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import { FACILITY_TILE } from '../../fleet/appearance';

/** For a barge that is in no tow: its facility, or the offer to name one where it lies. */
export function FacilityGroup({ entry }: { entry: FleetEntry }): ReactElement | null {
  const navigation = useAppNavigation();
  const canEdit = usePermission('editFacilities');
  const position = entry.towingVessel ? undefined : entry.lastKnown?.position;
  const facility = useAppSelector(state => selectBargeFacility(state, entry));
  const riverPosition = useAppSelector(state => position && describeRiverPosition(state, position));
  if (!position || !(facility || canEdit)) return null;
  const { lat, lon } = position;

  return (
    <ListGroup>
      {facility ? (
        <ListRow
          tile={FACILITY_TILE}
          label="All barges at this location"
          detail={riverPosition}
          hasChevron
          onPress={() => navigation.push('Facility', { facilityId: facility.id })}
        />
      ) : (
        <ListRow
          tile={FACILITY_TILE}
          label="Name this location"
          detail="Every barge that lies here is then listed under the name."
          onPress={() => navigation.navigate('FacilityForm', { coordinate: { lat, lon } })}
        />
      )}
    </ListGroup>
  );
}
