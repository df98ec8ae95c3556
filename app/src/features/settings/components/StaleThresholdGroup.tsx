import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Slider from '@react-native-community/slider';

import { LOST_AFTER_HOURS, MAX_STALE_MINUTES, MIN_STALE_MINUTES } from '@towboard/domain';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { selectKnownStaleMinutes } from '../../../data/fleet/selectors';
import { usePalette } from '../../../hooks/usePalette';
import { usePermission } from '../../../hooks/usePermission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';
import { MIN_TARGET_SIZE, PAGE_MARGIN } from '../../../theme';
import { setStaleMinutes } from '../thunks';

const STEP_MINUTES = 5;

export function StaleThresholdGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const canEdit = usePermission('editWorkspace');
  const staleMinutes = useAppSelector(selectKnownStaleMinutes);
  const [draggedMinutes, setDraggedMinutes] = useState<number | null>(null);
  const { errorMessage, runTask } = useTask();

  async function saveThreshold(minutes: number): Promise<void> {
    try {
      if (minutes !== staleMinutes) await dispatch(setStaleMinutes(minutes));
    } finally {
      setDraggedMinutes(null);
    }
  }

  return (
    <ListGroup
      header="Freshness"
      errorMessage={errorMessage}
      footer={`An older position shows as stale, and after ${LOST_AFTER_HOURS} hours as lost. Admins set this for everyone.`}
    >
      <ListRow
        tile={{ icon: 'clock-outline', tint: 'indigo' }}
        label="Stale after"
        value={
          staleMinutes === undefined
            ? 'Not downloaded yet'
            : `${draggedMinutes ?? staleMinutes} min`
        }
      />
      {canEdit && staleMinutes !== undefined && (
        <Slider
          accessibilityLabel="Stale threshold in minutes"
          minimumValue={MIN_STALE_MINUTES}
          maximumValue={MAX_STALE_MINUTES}
          step={STEP_MINUTES}
          value={staleMinutes}
          onValueChange={setDraggedMinutes}
          onSlidingComplete={minutes => runTask(() => saveThreshold(Math.round(minutes)))}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.separator}
          thumbTintColor={palette.primary}
          style={styles.slider}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, marginHorizontal: PAGE_MARGIN },
});
