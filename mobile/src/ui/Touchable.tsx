import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { commonStyles } from './commonStyles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  onPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && commonStyles.pressed,
        isDisabled && commonStyles.disabled,
      ]}
    />
  );
}
