import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useRoute } from '@react-navigation/native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { HEADER_MAX_FONT_SCALE } from '../../../components/ScreenHeader';
import { runManualSync } from '../../../data/sync/thunks';
import { usePalette } from '../../../hooks/usePalette';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import { CORNER_RADIUS, FLOATING_SHADOW } from '../../../theme';
import { type BannerContent, selectBannerContent } from '../bannerContent';

const ICONS: Record<BannerContent['kind'], IconName> = {
  paused: 'pause-circle',
  offline: 'cloud-off-outline',
  failed: 'alert-circle',
  working: 'sync',
};

export function SyncBanner({ isFloating }: { isFloating?: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const content = useAppSelector(selectBannerContent, shallowEqual);
  const navigation = useAppNavigation();
  const isSyncScreen = useRoute().name === 'Sync';
  const isReview = content?.actionLabel === 'Review';
  if (!content || (isReview && isSyncScreen)) return null;

  function handleAction(): void {
    if (isReview) navigation.navigate('SettingsTab', { screen: 'Sync', initial: false, pop: true });
    else void dispatch(runManualSync());
  }
  return (
    <View
      style={[
        styles.banner,
        isFloating && styles.floating,
        { backgroundColor: palette.primaryContainer },
      ]}
    >
      <Icon name={ICONS[content.kind]} color={content.kind === 'failed' ? 'error' : 'primary'} />
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="strong" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {content.title}
        </AppText>
        <AppText variant="small" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {content.detail}
        </AppText>
      </View>
      {content.actionLabel && (
        <Button
          label={content.actionLabel}
          variant="plain"
          maxFontScale={HEADER_MAX_FONT_SCALE}
          onPress={handleAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: CORNER_RADIUS,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  text: { flex: 1, paddingLeft: 10, paddingVertical: 8 },
});
