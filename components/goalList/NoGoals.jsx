import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectGoals } from "../../redux/selectors/basics";
import { selectYear } from "../../redux/selectors/goals";
import GoalTile from "../goals/GoalTile";
import { useExamples } from "../goals/useExamples";
import { useLocale } from "../providers/contexts";
import EmptyState from "../ui/EmptyState";
import PillButton from "../ui/PillButton";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";

/** An empty Active list. While the user has no goals at all, it also lists the examples. */
const NoGoals = () => {
  const navigation = useNavigation();
  const { t, say } = useLocale();
  const year = useSelector(selectYear);
  const examplesFor = useExamples();
  const isFirst = useSelector((state) => selectGoals(state).length === 0);
  return (
    <>
      <EmptyState
        icon="flag-outline"
        title={isFirst ? t("goals.first") : say("goals.noneActive", { year })}
        hint={t(isFirst ? "goals.firstHint" : "goals.noneActiveHint")}
      >
        <PillButton
          label={t("common.add")}
          onPress={() => navigation.navigate("GoalForm")}
        />
      </EmptyState>
      {isFirst && <SectionTitle>{t("goals.examples")}</SectionTitle>}
      {isFirst &&
        Object.entries(examplesFor(year)).map(([example, goal]) => (
          <Row
            titleKind="body"
            key={example}
            testID="example"
            leading={<GoalTile goal={goal} />}
            title={goal.title}
            onPress={() => navigation.navigate("GoalForm", { example })}
          />
        ))}
    </>
  );
};

export default NoGoals;
