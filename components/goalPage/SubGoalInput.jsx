import { useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { TARGET } from "../../constants/theme";
import { selectTypedSubGoal, subGoalTyped } from "../../redux/slices/view";
import { addTypedSubGoals } from "../../redux/thunks/subGoals";
import { planTyped } from "../../rules/typedLists";
import Input from "../forms/Input";
import { useAction } from "../hooks/useAction";
import { useLocale, useTheme } from "../providers/contexts";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";

/**
 * The "Add sub-goal" box. Its text is kept in Redux, so the user can leave the page without being
 * asked. Enter adds the sub-goal. The box is still multiline, because a one-line box would drop a
 * pasted list's line breaks.
 */
const SubGoalInput = ({ goalId, onAdded, children }) => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { t, explain } = useLocale();
  const input = useRef(null);
  const text = useSelector((state) => selectTypedSubGoal(state, goalId));
  const problem = planTyped(text).problems.text;
  const add = useAction(
    () => (problem ? input.current.focus() : addTypedSubGoals(goalId)),
    { onDone: onAdded },
  );

  // react-native-web has no `submitBehavior`, and would submit a multiline box only by leaving it.
  const addOnEnter = (event) => {
    if (event.key !== "Enter" || event.nativeEvent.isComposing) return;
    event.preventDefault();
    add();
  };

  return (
    <View>
      <View style={styles.line}>
        <IconButton
          icon="add"
          tone="primary"
          label={t("common.add")}
          onPress={add}
          style={styles.add}
        />
        <Input
          ref={input}
          testID="sub-goal-input"
          label={t("subGoals.add")}
          placeholder={t("subGoals.add")}
          placeholderTextColor={colors.primary}
          value={text}
          onChange={(typed) => dispatch(subGoalTyped({ goalId, text: typed }))}
          onSubmitEditing={() => add()}
          submitBehavior="submit"
          multiline
          {...Platform.select({ web: { rows: 1, onKeyPress: addOnEnter } })}
          returnKeyType="done"
          style={styles.input}
        />
        {children}
      </View>
      {problem && problem.reason !== "required" && (
        <Notice isError>{explain(problem)}</Notice>
      )}
    </View>
  );
};

export default SubGoalInput;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginTop: 2,
  },
  add: { marginStart: -11 },
  input: {
    flexGrow: 1,
    flexBasis: 120,
    minWidth: 0,
    minHeight: TARGET,
    maxHeight: 4 * TARGET,
    paddingVertical: 12,
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
});
