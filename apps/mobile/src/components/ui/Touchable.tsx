import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'aria-label'
> & {
  /** The accessible name. Every control is built on this component, so none can omit it. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  // react-native-web activates only the `button` role with the space bar.
  const keyboardProps = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.repeat || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...keyboardProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.64 },
  disabled: { opacity: 0.45 },
});
