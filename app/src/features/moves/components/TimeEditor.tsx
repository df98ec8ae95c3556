import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListBlock, ListGroup } from '../../../components/ListGroup';
import { selectNow } from '../../../data/clock/slice';
import { capitalizeText, formatAge, formatTime } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { PAGE_MARGIN } from '../../../theme';
import { describeTimeRange, stepTime } from '../timeRange';
import type { TimeRange } from '../types';

const STEPS = [
  { label: '10 min', stepMs: 10 * MINUTE_MS },
  { label: '1 hour', stepMs: HOUR_MS },
  { label: '1 day', stepMs: DAY_MS },
];

interface Props {
  /** Undefined means now. */
  time: Timestamp | undefined;
  range: TimeRange;
  onChange: (time: Timestamp | undefined) => void;
}

export function TimeEditor({ time, range, onChange }: Props): ReactElement {
  const nowMs = useAppSelector(selectNow);

  function renderStep(label: string, stepMs: number): ReactElement {
    const nextTime = stepTime(time, stepMs, range, nowMs);
    return (
      <View style={styles.button}>
        <Button
          label={`${stepMs < 0 ? '−' : '+'} ${label}`}
          accessibilityLabel={`${label} ${stepMs < 0 ? 'earlier' : 'later'}`}
          variant="secondary"
          isDisabled={nextTime === time}
          onPress={() => onChange(nextTime)}
        />
      </View>
    );
  }

  return (
    <ListGroup footer={describeTimeRange(range)}>
      <ListBlock>
        <AppText variant="title" isCentered aria-live="polite">
          {time ? capitalizeText(formatTime(time, nowMs)) : 'Now'}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {time ? formatAge(time, nowMs) : 'When you save'}
        </AppText>
      </ListBlock>
      {STEPS.map(({ label, stepMs }) => (
        <View key={label} style={styles.row}>
          {renderStep(label, -stepMs)}
          {renderStep(label, stepMs)}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 8,
  },
  button: { flex: 1 },
});
