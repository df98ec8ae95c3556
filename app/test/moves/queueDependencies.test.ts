import { buildBarge, buildRelease, buildVessel, buildVoid } from '@towboard/dev/testing/builders';
import { MAX_CHANGES_PER_REQUEST } from '@towboard/domain';

import { getNextBatch } from '../../src/data/queue/batching';

const [barge, vessel] = [buildBarge(), buildVessel()];
const release = buildRelease(barge, vessel);
const voidChange = buildVoid(release);
const replacement = { ...buildRelease(barge, vessel), replacedMoveId: release.id };

it.each([
  ['a void while its move', release, voidChange],
  ['a replacement move while its void', voidChange, replacement],
])('does not send %s needs attention', (_description, failedChange, dependentChange) => {
  const independentChange = buildRelease(buildBarge(), vessel);
  const items = [
    { change: failedChange, status: 'needs_attention' },
    { change: dependentChange, status: 'waiting' },
    { change: independentChange, status: 'waiting' },
  ];
  const queue = new Map(items.map(item => [item.change.id, item]));

  expect(getNextBatch(queue, MAX_CHANGES_PER_REQUEST, false)).toEqual([independentChange]);
});
