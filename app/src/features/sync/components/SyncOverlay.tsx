import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getProgressPercent } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorText } from '../../../components/ErrorText';
import { FloatingCard } from '../../../components/FloatingCard';
import { ProgressBar } from '../../../components/ProgressBar';
import { selectIsFormOpen } from '../../../data/overlays/slice';
import { selectUnsentChanges } from '../../../data/queue/selectors';
import { selectSyncProblem } from '../../../data/sync/selectors';
import { overlayHidden, type SyncProgress } from '../../../data/sync/slice';
import { cancelDownload, runManualSync } from '../../../data/sync/thunks';
import { formatFraction, formatQuantity } from '../../../formatting';
import { useBackButton } from '../../../hooks/useBackButton';
import { usePalette } from '../../../hooks/usePalette';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useDisplayedProgress } from '../hooks/useDisplayedProgress';

function describeProgress({ fetched, total }: SyncProgress): string {
  if (total === null) return 'Waiting for the server';
  return total === 0 ? 'Nothing new' : formatFraction({ fetched, total });
}

function getTitle(isComplete: boolean, problem: string | null, unsentCount: number): string {
  if (isComplete) {
    return unsentCount > 0 ? `${formatQuantity(unsentCount, 'change')} not sent yet` : 'Up to date';
  }
  return problem ? 'Sync interrupted' : 'Syncing your fleet';
}

function ProgressDialog({ progress }: { progress: SyncProgress }): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const problem = useAppSelector(selectSyncProblem);
  const unsentCount = useAppSelector(state => selectUnsentChanges(state).length);
  const { fetched, total, isComplete } = progress;
  const percent = isComplete ? 100 : getProgressPercent(fetched, total ?? 0);
  useBackButton(() => dispatch(overlayHidden()));

  return (
    <View
      aria-modal
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: palette.scrim }]}
    >
      <FloatingCard style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            {getTitle(isComplete, problem, unsentCount)}
          </AppText>
          <View style={styles.figures}>
            <AppText variant="largeTitle" color="primary">{`${percent}%`}</AppText>
            <AppText color="secondaryText" aria-live="polite">
              {describeProgress(progress)}
            </AppText>
          </View>
          <ProgressBar
            label="Sync progress"
            percent={percent}
            valueText={describeProgress(progress)}
          />
          {problem ? (
            <ErrorText message={problem} />
          ) : (
            <AppText variant="small" color="secondaryText">
              Vessels come first. What has arrived stays on this phone.
            </AppText>
          )}
          <ButtonRow>
            <Button
              label="Cancel"
              variant="plain"
              isDisabled={isComplete}
              onPress={() => dispatch(cancelDownload())}
            />
            <Button
              label="Hide"
              variant={problem ? 'plain' : 'secondary'}
              onPress={() => dispatch(overlayHidden())}
            />
            {problem !== null && <Button label="Retry" onPress={() => dispatch(runManualSync())} />}
          </ButtonRow>
        </ScrollView>
      </FloatingCard>
    </View>
  );
}

export function SyncOverlay(): ReactElement | null {
  const progress = useDisplayedProgress();
  const isSuppressed = useAppSelector(
    state => state.sync.isOverlayHidden || selectIsFormOpen(state),
  );
  return progress && !isSuppressed ? <ProgressDialog progress={progress} /> : null;
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'center', padding: 24 },
  card: { maxHeight: '85%', borderRadius: 20 },
  content: { gap: 12, padding: 20 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
