import { type ReactElement, useState } from 'react';
import { SectionList, type SectionListRenderItemInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListHeader, ListSeparator } from '../../../components/ListGroup';
import { LargeTitleHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { usePalette } from '../../../hooks/usePalette';
import { usePermission } from '../../../hooks/usePermission';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import { CORNER_RADIUS } from '../../../theme';
import { EmptyFleetMessage } from '../../fleet/components/EmptyFleetMessage';
import { ShareButton } from '../../sharing/ShareButton';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { BoardRow } from '../components/BoardRow';
import { MyVesselGroup } from '../components/MyVesselGroup';
import { MyVesselSheet } from '../components/MyVesselSheet';
import {
  type BoardItem,
  type BoardSection,
  selectBoardEntries,
  selectBoardSections,
  selectMyVessel,
} from '../selectors';

export function BoardScreen(): ReactElement {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const canEditFacilities = usePermission('editFacilities');
  const sections = useAppSelector(selectBoardSections);
  const entries = useAppSelector(selectBoardEntries);
  const myVessel = useAppSelector(selectMyVessel);
  const companyName = useAppSelector(state => state.cache.workspace?.name ?? 'Fleet');
  const [isChoosingVessel, setIsChoosingVessel] = useState(false);

  function renderRow({
    item,
    index,
    section,
  }: SectionListRenderItemInfo<BoardItem, BoardSection>): ReactElement {
    const isLast = index === section.data.length - 1;
    return (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          isLast && styles.lastRow,
          { backgroundColor: palette.surface },
        ]}
      >
        {index > 0 && <ListSeparator />}
        <BoardRow item={item} />
      </View>
    );
  }

  const header = (
    <LargeTitleHeader title="Board">
      {entries.length > 0 && (
        <Button
          label="My vessel"
          accessibilityLabel="Choose my vessel"
          variant="plain"
          maxFontScale={1}
          onPress={() => setIsChoosingVessel(true)}
        />
      )}
      <ShareButton title={companyName} entries={entries} />
      {canEditFacilities && (
        <IconButton
          icon="map-marker-plus"
          label="Add location"
          onPress={() => navigation.navigate('FacilityForm')}
        />
      )}
    </LargeTitleHeader>
  );
  return (
    <ScreenLayout header={header} hasOwnList>
      <SyncBanner />
      <SectionList
        sections={sections}
        renderItem={renderRow}
        renderSectionHeader={({ section }) => <ListHeader title={section.title} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        ListHeaderComponent={myVessel && <MyVesselGroup entry={myVessel} />}
        ListHeaderComponentStyle={styles.myVessel}
        ListEmptyComponent={EmptyFleetMessage}
      />
      {isChoosingVessel && <MyVesselSheet onClose={() => setIsChoosingVessel(false)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  myVessel: { marginBottom: 24 },
  row: { overflow: 'hidden' },
  firstRow: {
    marginTop: 8,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
  },
  lastRow: {
    marginBottom: 24,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
});
