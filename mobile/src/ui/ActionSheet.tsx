import type { MenuAction } from '@versicle/core/feedback';
import { colors, radii, spacing } from '@versicle/core/theme';
import type { ColorName } from '@versicle/native-ui/text';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { commonStyles } from './commonStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionSheetProps extends Pick<
  BottomSheetProps,
  'isVisible' | 'title' | 'subtitle' | 'onClose'
> {
  actions: readonly MenuAction[];
  /** Icons by action id. */
  icons?: Partial<Record<string, LucideIcon>>;
}

function getLabelColor(action: MenuAction): ColorName {
  if (action.isDestructive) {
    return 'error';
  }
  return action.isSelected ? 'primary' : 'text';
}

/** Lists commands as buttons, or options (`isSelected` defined) as radio buttons. Selecting one closes the sheet. */
export function ActionSheet({ actions, icons, ...sheetProps }: ActionSheetProps): ReactElement {
  const hasIcons = actions.some(action => icons?.[action.id] !== undefined);
  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.list}>
        {actions.map((action, index) => {
          const Icon = icons?.[action.id];
          const labelColor = getLabelColor(action);
          return (
            <Touchable
              key={action.id}
              role={action.isSelected === undefined ? 'button' : 'radio'}
              aria-checked={action.isSelected}
              isDisabled={action.isDisabled}
              style={[styles.action, index > 0 && styles.separated]}
              onPress={() => {
                sheetProps.onClose();
                action.onSelect();
              }}
            >
              {hasIcons && (
                <View style={styles.iconColumn}>
                  {Icon && <Icon size={20} color={colors[labelColor]} />}
                </View>
              )}
              <Text variant="label" color={labelColor} style={commonStyles.fill}>
                {action.label}
              </Text>
              {action.isSelected && <Check size={20} color={colors.primary} />}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radii.button, backgroundColor: colors.surfaceElevated },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  iconColumn: { width: 20 },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
});
