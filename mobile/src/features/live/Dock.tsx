import { useBlankControl } from '@versicle/core/liveControl';
import { radii } from '@versicle/core/theme';
import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles, DockButton } from '../../ui';
import { AutoAdvanceButton } from '../media/AutoAdvanceButton';
import { PadButton } from '../media/PadButton';
import { StageMessageButton } from './StageMessageButton';
import { StepButtons } from './StepButtons';

const blankIcons = { clear: Eraser, black: EyeOff };

function BlankButton({ mode }: { mode: keyof typeof blankIcons }): ReactElement {
  const { label, isOn, toggle } = useBlankControl(mode);
  return (
    <DockButton
      role="switch"
      aria-checked={isOn}
      icon={blankIcons[mode]}
      label={label}
      isActive={isOn}
      activeVariant="solid"
      onPress={toggle}
    />
  );
}

/** The controls that are always visible. `isSingleRow` puts Back and Forward beside the others. */
export const Dock = memo(function Dock({ isSingleRow }: { isSingleRow: boolean }): ReactElement {
  return (
    <View style={[commonStyles.floating, styles.dock, isSingleRow && commonStyles.row]}>
      <View style={[styles.tools, isSingleRow && commonStyles.fill]}>
        <BlankButton mode="clear" />
        <BlankButton mode="black" />
        <AutoAdvanceButton />
        <PadButton />
        <StageMessageButton />
      </View>
      <StepButtons style={isSingleRow && commonStyles.fill} />
    </View>
  );
});

const styles = StyleSheet.create({
  dock: { gap: 5, padding: 9, borderRadius: radii.dock },
  tools: { flexDirection: 'row', gap: 2 },
});
