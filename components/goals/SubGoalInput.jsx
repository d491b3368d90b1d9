import { memo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { TARGET } from "../../constants/theme";
import { addSubGoal } from "../../redux/thunks/subGoals";
import { fieldProblems } from "../../rules/validation";
import Input from "../forms/Input";
import { useDiscardGuard } from "../hooks/useDiscardGuard";
import { useLocale, useTheme } from "../providers/contexts";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";

const SubGoalInput = ({ goalId }) => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { t, explain } = useLocale();
  const input = useRef(null);
  const [title, setTitle] = useState("");
  const problem = fieldProblems("subGoals", { title }).title;
  const isBlank = problem?.reason === "required";
  useDiscardGuard(!isBlank);

  // The box empties at once, ready for the next one. A failed save hands the text back until Retry saves it.
  const add = async () => {
    if (problem) return input.current.focus();
    setTitle("");
    let hasFailed = false;
    const clearReturnedText = () =>
      hasFailed && setTitle((typed) => (typed === title ? "" : typed));
    hasFailed = !(await dispatch(
      addSubGoal({ goalId, title }, clearReturnedText),
    ));
    if (hasFailed) setTitle((typed) => typed || title);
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
          value={title}
          onChange={setTitle}
          onSubmitEditing={add}
          submitBehavior="submit"
          blurOnSubmit={false}
          returnKeyType="done"
          style={styles.input}
        />
      </View>
      {problem && !isBlank && <Notice isError>{explain(problem)}</Notice>}
    </View>
  );
};

export default memo(SubGoalInput);

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", marginTop: 2 },
  add: { marginStart: -11 },
  input: { flex: 1, minWidth: 0, minHeight: TARGET },
});
