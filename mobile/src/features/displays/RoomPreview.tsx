import type { DisplayRole, OutputState } from '@versicle/core/output';
import { usePlatform } from '@versicle/core/platform';
import { useRoomPreview } from '@versicle/core/styles';
import { colors, radii } from '@versicle/core/theme';
import { OutputView } from '@versicle/native-ui/output';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkerboard } from './Checkerboard';

/** Draws `state` as a 16:9 miniature that is as wide as its parent. */
export function OutputPreview({
  role,
  state,
}: {
  role: DisplayRole;
  state: OutputState;
}): ReactElement {
  const { t } = useTranslation('displays');
  const { VideoView } = usePlatform();
  return (
    <View
      accessible
      role="img"
      aria-label={t('previewOf', { role: t(`roles.${role}`) })}
      style={styles.frame}
    >
      {role === 'stream' && <Checkerboard />}
      <OutputView state={state} VideoView={VideoView} />
    </View>
  );
}

/** Shows what the current room's displays with `role` are showing. */
export function RoomPreview({ role }: { role: DisplayRole }): ReactElement {
  return <OutputPreview role={role} state={useRoomPreview(role)} />;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.black,
  },
});
