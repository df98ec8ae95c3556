import type { ReactElement } from 'react';

import { getModule, type ModuleId } from '@towboard/domain';

import { Button } from '../../../components/Button';
import { Hero } from '../../../components/Hero';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { ModuleStatusLabel } from '../components/ModuleStatusLabel';
import { OpenRequestGroup } from '../components/OpenRequestGroup';
import { TrackingFigures } from '../components/TrackingFigures';
import { WithdrawalGroup } from '../components/WithdrawalGroup';
import { selectModuleRequests, selectWithdrawalStatuses } from '../selectors';

function DesktopModuleDetails({ moduleId }: { moduleId: ModuleId }): ReactElement {
  const navigation = useAppNavigation();
  const request = useAppSelector(state => selectModuleRequests(state).get(moduleId));
  const withdrawalStatus = useAppSelector(state => selectWithdrawalStatuses(state).get(moduleId));
  return (
    <>
      {withdrawalStatus && <WithdrawalGroup status={withdrawalStatus} />}
      {request ? (
        <OpenRequestGroup request={request} />
      ) : (
        <Button
          label="Request contact"
          onPress={() => navigation.navigate('ModuleRequest', { moduleId })}
        />
      )}
      <ListGroup header="How to get it">
        <ListRow
          tile={{ icon: 'monitor', tint: 'slate' }}
          label="It runs on desktop"
          detail="This module is part of a separate desktop product, not of this app."
        />
        <ListRow
          tile={{ icon: 'email-outline', tint: 'slate' }}
          label="Ask the vendor"
          detail="A request tells the vendor that your company is interested. You can make one with no signal."
        />
      </ListGroup>
    </>
  );
}

export function ModuleScreen({ route }: ScreenProps<'Module'>): ReactElement {
  const platformModule = getModule(route.params.moduleId);
  return (
    <ScreenLayout header={<StackHeader title="Module" />}>
      <SyncBanner />
      <ListGroup>
        <Hero
          tile={platformModule}
          title={platformModule.name}
          message={platformModule.description}
        >
          <ModuleStatusLabel platformModule={platformModule} />
        </Hero>
      </ListGroup>
      {platformModule.availability === 'app' ? (
        <TrackingFigures />
      ) : (
        <DesktopModuleDetails moduleId={platformModule.id} />
      )}
    </ScreenLayout>
  );
}
