import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { TARGET } from "../../constants/theme";
import { selectTypedSubGoal, subGoalTyped } from "../../redux/slices/view";
import { addTypedSubGoal } from "../../redux/thunks/subGoals";
import { fieldProblems } from "../../rules/validation";
import Input from "../forms/Input";
import { useAction } from "../hooks/useAction";
import { useLocale, useTheme } from "../providers/contexts";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";

/** Its text outlasts the page, so leaving needs no question. */
const SubGoalInput = ({ goalId, onAdded, children }) => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { t, explain } = useLocale();
  const input = useRef(null);
  const title = useSelector((state) => selectTypedSubGoal(state, goalId));
  const problem = fieldProblems("subGoals", { title }).title;
  const add = useAction(
    () => (problem ? input.current.focus() : addTypedSubGoal(goalId)),
    { onDone: onAdded },
  );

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
          value={title}
          onChange={(text) => dispatch(subGoalTyped({ goalId, text }))}
          onSubmitEditing={() => add()}
          submitBehavior="submit"
          blurOnSubmit={false}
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
  input: { flexGrow: 1, flexBasis: 120, minWidth: 0, minHeight: TARGET },
});
