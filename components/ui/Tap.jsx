import { useId } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import { admitsTap } from "./taps";

/** iOS has no trait for a tab, so VoiceOver would not say that one can be pressed. */
const spokenRole = (role) =>
  role === "tab" && Platform.OS === "ios" ? "button" : role;

/** Phones ignore `aria-current`, so there the current item is called selected. */
const currentProps = (isCurrent) =>
  Platform.OS === "web"
    ? { "aria-current": isCurrent }
    : { "aria-selected": isCurrent };

/**
 * Anything that can be tapped. It has a role, shows that it is pressed, and ignores the second
 * half of a double tap that began on another control. With `isOnce` it ignores its own second
 * tap too. A Tap that replaces another needs its own `key`, or the two count as one control.
 */
const Tap = ({
  role = "button",
  style,
  pressedStyle,
  disabled,
  isOnce,
  onPress,
  "aria-current": isCurrent,
  ...rest
}) => {
  const id = useId();
  // A browser lets the space bar press only buttons, so checkboxes, radios and tabs need this.
  const onKeyDown = (event) => {
    if (event.key !== " " || role === "button" || role === "link" || disabled)
      return;
    event.preventDefault();
    onPress();
  };
  const press = (event) => {
    const control = isOnce ? Symbol(id) : id;
    if (admitsTap(control, event)) onPress?.();
  };
  return (
    <Pressable
      role={spokenRole(role)}
      {...currentProps(isCurrent)}
      disabled={disabled}
      onPress={press}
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
