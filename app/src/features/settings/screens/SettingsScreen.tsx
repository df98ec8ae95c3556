import type { ReactElement } from 'react';

import { formatCount } from '@towboard/domain';

import packageJson from '../../../../package.json';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { LargeTitleHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { selectSyncSummary } from '../../../data/sync/selectors';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import { SignOutGroup } from '../../auth/components/SignOutGroup';
import { CacheGroup } from '../components/CacheGroup';
import { StaleThresholdGroup } from '../components/StaleThresholdGroup';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const companyName = useAppSelector(state => state.cache.workspace?.name);
  const memberCount = useAppSelector(state => state.cache.tables.members.size);
  const syncSummary = useAppSelector(selectSyncSummary);

  return (
    <ScreenLayout header={<LargeTitleHeader title="Settings" />}>
      <ListGroup header={companyName ?? 'Workspace'}>
        <ListRow
          tile={{ icon: 'sync', tint: 'blue' }}
          label="Sync"
          value={syncSummary}
          hasChevron
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow
          tile={{ icon: 'account-multiple', tint: 'teal' }}
          label="Members"
          value={memberCount > 0 ? formatCount(memberCount) : undefined}
          hasChevron
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          tile={{ icon: 'radio-tower', tint: 'slate' }}
          label="AIS"
          hasChevron
          onPress={() => navigation.navigate('Ais')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          tile={{ icon: 'view-grid-plus', tint: 'navy' }}
          label="Other modules"
          hasChevron
          onPress={() => navigation.navigate('Modules')}
        />
        <ListRow
          tile={{ icon: 'message-text', tint: 'purple' }}
          label="Send Feedback"
          hasChevron
          onPress={() => navigation.navigate('Feedback')}
        />
      </ListGroup>
      <StaleThresholdGroup />
      <CacheGroup />
      <ListGroup header="About">
        <ListRow
          label="Privacy"
          detail="Towboard has no analytics and no advertising identifiers. Your company’s data stays in its workspace. Your location only draws your dot on the map, and never leaves this phone."
        />
        <ListRow label="Version" value={packageJson.version} />
      </ListGroup>
      <SignOutGroup />
    </ScreenLayout>
  );
}
