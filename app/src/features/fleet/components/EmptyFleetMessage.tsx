import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Hero } from '../../../components/Hero';
import { selectIsFleetPartial } from '../../../data/sync/selectors';
import { usePermission } from '../../../hooks/usePermission';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import { ASSET_TILES } from '../appearance';

export function EmptyFleetMessage(): ReactElement {
  const navigation = useAppNavigation();
  const isFleetPartial = useAppSelector(selectIsFleetPartial);
  const canSetUpWorkspace = usePermission('editWorkspace');

  if (isFleetPartial) {
    return (
      <Hero
        tile={{ icon: 'cloud-download', tint: 'blue' }}
        title="Your fleet hasn’t arrived yet"
        message="It appears here as it downloads."
      />
    );
  }
  return (
    <Hero
      tile={ASSET_TILES.vessel}
      title="No assets yet – add your first barge or vessel"
      message={canSetUpWorkspace ? undefined : 'Admins and dispatchers can add them.'}
    >
      {canSetUpWorkspace && <Button label="Add" onPress={() => navigation.navigate('AssetForm')} />}
      {canSetUpWorkspace && (
        <Button
          label="Import a fleet list"
          variant="plain"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </Hero>
  );
}
