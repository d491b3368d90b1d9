import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { selectMilestones } from "../../redux/selectors/calendar";
import StarTile from "../calendar/StarTile";
import { useLocale } from "../providers/contexts";
import LinkRow from "../ui/LinkRow";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";

const GoalMilestones = ({ goalId }) => {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const today = useSelector(selectToday);
  const milestones = useSelector((state) => selectMilestones(state, goalId));
  return (
    <View>
      <SectionTitle>{t("milestone.list")}</SectionTitle>
      {milestones.map(({ id, note, date }) => (
        <Row
          key={id}
          leading={<StarTile />}
          title={note || t("milestone.name")}
          titleLines={0}
          detail={format.nearDay(date, today)}
          onPress={() => navigation.navigate("AchievementForm", { id })}
        />
      ))}
      <LinkRow
        icon="star-outline"
        title={t("milestone.mark")}
        onPress={() => navigation.navigate("AchievementForm", { goalId })}
      />
    </View>
  );
};

export default memo(GoalMilestones);
