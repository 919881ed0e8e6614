import { useIsFocused } from '@react-navigation/native';
import { useViewedEntry, useWakeLock } from '@versicle/core/liveControl';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  commonStyles,
  Screen,
  SCREEN_GAP,
  useFontScale,
  useIsShortWindow,
  useScreenPadding,
} from '../../ui';
import { RoomPreview } from '../displays/RoomPreview';
import { SetlistPane } from '../setlist/SetlistPane';
import { Dock } from './Dock';
import { LiveHeader } from './LiveHeader';
import { getLiveLayout, PANE_GAP } from './liveLayout';
import { PreviewPane } from './PreviewPane';
import { SetlistRail } from './SetlistRail';
import { SlidePane } from './SlidePane';

const PREVIEW_ROLES = ['main', 'stage'] as const;

export function LiveScreen(): ReactElement {
  const { paddingLeft, paddingRight } = useScreenPadding();
  const isShort = useIsShortWindow();
  const { setlistPaneWidth, previewPaneWidth, columnCount } = getLiveLayout({
    width: useWindowDimensions().width,
    fontScale: useFontScale(),
    horizontalInset: paddingLeft + paddingRight,
  });
  const { viewedEntry, openItem } = useViewedEntry();
  useWakeLock(useIsFocused());

  const hasSetlistPane = setlistPaneWidth > 0 && viewedEntry !== undefined;
  const hasPreviewPane = previewPaneWidth > 0;
  const isHeaderInPane = hasSetlistPane && isShort;
  const header = <LiveHeader viewedEntry={viewedEntry} />;

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={!isHeaderInPane && header}
      footer={<Dock isSingleRow={setlistPaneWidth > 0 || isShort} />}
    >
      {viewedEntry && !hasSetlistPane && <SetlistRail />}
      <View style={styles.panes}>
        {hasSetlistPane && (
          <View style={[styles.stack, { width: setlistPaneWidth }]}>
            {isHeaderInPane && header}
            <SetlistPane viewedItemId={viewedEntry.item.id} onOpenItem={openItem} />
            {!hasPreviewPane && (
              <View style={isShort ? commonStyles.row : styles.stack}>
                {PREVIEW_ROLES.map(role => (
                  <View key={role} style={isShort && commonStyles.fill}>
                    <RoomPreview role={role} />
                  </View>
                ))}
              </View>
            )}
          </View>
        )}
        <SlidePane columnCount={columnCount} hasHeading={hasSetlistPane && !isShort} />
        {hasPreviewPane && (
          <View style={{ width: previewPaneWidth }}>
            <PreviewPane />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: PANE_GAP },
  stack: { gap: SCREEN_GAP },
});
