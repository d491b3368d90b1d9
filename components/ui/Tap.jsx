import { Pressable, StyleSheet } from "react-native";

/** Anything that can be tapped: it has a role, and shows that it is pressed. */
const Tap = ({ role = "button", style, disabled, onPress, ...rest }) => {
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
      onPress={onPress}
      onKeyDown={onKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
};

export default Tap;

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
