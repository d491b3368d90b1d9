import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectBestStreak } from "../../redux/selectors/checkIns";
import { useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Row from "../ui/Row";
import GoalTile from "./GoalTile";
import { streakText } from "./streakText";

const CompletedRow = ({ goal, date }) => {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const best = useSelector((state) => selectBestStreak(state, goal.id));
  return (
    <Row
      testID="completed-row"
      leading={<GoalTile goal={goal} />}
      title={goal.title}
      detail={date && t("completion.on", { date: format.day(date, "medium") })}
      trailing={<Icon name="star" size={20} tone="star" />}
      onPress={() => navigation.navigate("GoalDetail", { id: goal.id })}
    >
      <Label kind="detail" tone="muted">
        {t("completion.best", { days: streakText(t, best) })}
      </Label>
    </Row>
  );
};

export default CompletedRow;
