import type { ReactElement } from 'react';

import { listModules, type PlatformModule } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { ModuleStatusLabel } from '../components/ModuleStatusLabel';
import { selectRequestableModules } from '../selectors';

export function ModulesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const canRequestMore = useAppSelector(state => selectRequestableModules(state).length > 0);
  const desktopModules = listModules('desktop');

  function renderModule(platformModule: PlatformModule): ReactElement {
    return (
      <ListRow
        key={platformModule.id}
        tile={platformModule}
        label={platformModule.name}
        detail={platformModule.summary}
        status={<ModuleStatusLabel platformModule={platformModule} />}
        hasChevron
        onPress={() => navigation.navigate('Module', { moduleId: platformModule.id })}
      />
    );
  }

  return (
    <ScreenLayout header={<StackHeader title="Other modules" />}>
      <SyncBanner />
      <AppText color="secondaryText">
        {`Towboard is one module of a wider platform. The other ${desktopModules.length} are in a separate desktop product, which your company gets by contacting the vendor.`}
      </AppText>
      <ListGroup header="In this app">{listModules('app').map(renderModule)}</ListGroup>
      <ListGroup
        header="On desktop"
        footer="Everyone in your workspace sees what has been requested, so nobody needs to ask twice."
      >
        {desktopModules.map(renderModule)}
      </ListGroup>
      {canRequestMore && (
        <Button
          label="Ask about several modules"
          onPress={() => navigation.navigate('ModuleRequest')}
        />
      )}
    </ScreenLayout>
  );
}
