import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useAppSelector } from '../../../hooks/useStore';
import { useOpenAsset } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { AssetList } from '../../fleet/components/AssetList';
import { MoveSheet } from '../../moves/components/MoveSheet';
import { ShareButton } from '../../sharing/ShareButton';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { BARGE_LISTS } from '../bargeLists';
import { selectBargeLists, selectUntowedBarges } from '../selectors';

export function BargeListScreen({ route }: ScreenProps<'BargeList'>): ReactElement {
  const { name } = route.params;
  const { title } = BARGE_LISTS[name];
  const openAsset = useOpenAsset();
  const barges = useAppSelector(state => selectBargeLists(state)[name]);
  const untowedBarges = useAppSelector(state => selectUntowedBarges(state, name));
  const [isPlacing, setIsPlacing] = useState(false);

  const header = (
    <StackHeader title={title}>
      <ShareButton title={title} entries={barges} />
    </StackHeader>
  );
  return (
    <ScreenLayout header={header} hasOwnList>
      <SyncBanner />
      {untowedBarges.length > 0 && (
        <Button label="Set location" variant="secondary" onPress={() => setIsPlacing(true)} />
      )}
      <AssetList
        entries={barges}
        onPress={openAsset}
        emptyState={<ListRow label="No barges are left in this list" />}
      />
      {isPlacing && (
        <MoveSheet
          action={{ kind: 'place', suggestedBarges: untowedBarges }}
          onClose={() => setIsPlacing(false)}
        />
      )}
    </ScreenLayout>
  );
}
