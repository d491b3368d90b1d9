import { useId } from "react";
import { Pressable, StyleSheet } from "react-native";
import { admitsTap } from "./taps";

/**
 * Anything that can be tapped: it has a role, shows that it is pressed, and ignores the
 * second half of another control's double tap. One that takes another's place needs its own `key`.
 * One that `isOnce` ignores its own second tap too.
 */
const Tap = ({
  role = "button",
  style,
  pressedStyle,
  disabled,
  isOnce,
  onPress,
  ...rest
}) => {
  const id = useId();
  // In a browser the space bar works only on buttons.
  const onKeyDown = (event) => {
    if (event.key !== " " || role === "button" || role === "link" || disabled)
      return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) =>
        admitsTap(isOnce ? Symbol(id) : id, event) && onPress?.()
      }
      onKeyDown={onKeyDown}
      style={({ pressed }) => [
        style,
        pressed && [styles.pressed, pressedStyle],
      ]}
      {...rest}
    />
  );
};

export default Tap;

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
