import { useStepControl } from '@versicle/core/liveControl';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Button, commonStyles } from '../../ui';

/** Back and Forward. */
export function StepButtons({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const back = useStepControl(-1);
  const forward = useStepControl(1);
  return (
    <View style={[commonStyles.row, style]}>
      <Button
        label={back.label}
        variant="secondary"
        icon={ChevronLeft}
        isDisabled={back.isDisabled}
        style={styles.back}
        onPress={back.step}
      />
      <Button
        label={forward.label}
        trailingIcon={ChevronRight}
        isDisabled={forward.isDisabled}
        style={styles.forward}
        onPress={forward.step}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  back: { flex: 3, paddingHorizontal: 0 },
  forward: { flex: 5, paddingHorizontal: 0 },
});
