import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Asset, deriveVesselNumber } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { StatusLabel } from '../../../components/StatusLabel';
import type { FleetEntry } from '../../../data/fleet/entries';
import { selectBargeFacility } from '../../../data/fleet/facilities';
import { selectRiverMile } from '../../../data/fleet/geography';
import { capitalizeText, joinDetails } from '../../../formatting';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import { ASSET_TILES, STATUS_STYLES, UNSENT_STYLE } from '../appearance';
import { useAssetStatus } from '../hooks/useAssetStatus';

const COPY_CONFIRMATION_MS = 2000;

function CopyNumberButton({ number }: { number: string }): ReactElement {
  const { sharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), COPY_CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyNumber(): void {
    sharing.copyText(number);
    setIsCopied(true);
  }

  return (
    <IconButton
      icon={isCopied ? 'check' : 'content-copy'}
      label={isCopied ? 'Number copied' : 'Copy number'}
      onPress={copyNumber}
    />
  );
}

/** A barge's `name`, or a named vessel's `number` unless it is derived from `name`. */
function getSecondaryName({ type, name, number }: Asset): string | null | undefined {
  if (type === 'barge') return name;
  return name && deriveVesselNumber(name) !== number ? number : null;
}

/** Follows the title of the quick view and of Asset Detail. */
export function AssetSummary({ entry }: { entry: FleetEntry }): ReactElement {
  const { asset } = entry;
  const { status, age, position, locationText, hasUnsentChanges } = useAssetStatus(entry);
  const hasNamedLocation = useAppSelector(state =>
    Boolean(position && (selectBargeFacility(state, entry) ?? selectRiverMile(state, position))),
  );
  const statusStyle = STATUS_STYLES[status];
  return (
    <View style={styles.summary}>
      <IconTile tile={ASSET_TILES[asset.type]} size={48} />
      <View style={styles.text}>
        {hasNamedLocation && <AppText variant="strong">{locationText}</AppText>}
        <AppText color="secondaryText">
          {joinDetails([capitalizeText(asset.type), getSecondaryName(asset)])}
        </AppText>
        <StatusLabel
          {...statusStyle}
          label={joinDetails([statusStyle.label, age, position?.is_approximate && 'approximate'])}
        />
        {hasUnsentChanges && <StatusLabel {...UNSENT_STYLE} />}
      </View>
      <CopyNumberButton number={asset.number} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  text: { flex: 1, gap: 3, marginLeft: 12, marginTop: -3 },
});
