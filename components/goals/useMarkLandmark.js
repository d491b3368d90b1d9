import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../providers/contexts";

/** Gives the function that opens "Mark achievement" with a landmark's goal, day and words. */
export const useMarkLandmark = () => {
  const navigation = useNavigation();
  const { say } = useLocale();
  return ({ goalId, date, message, values }) =>
    navigation.navigate("AchievementForm", {
      goalId,
      date,
      note: say(message, values),
    });
};
