import {
  useIsFocused,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { selectGoal } from "../../redux/selectors/goals";

/** The goal that the screen was opened for. Once it is deleted, the screen closes. */
export const useRouteGoal = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { id } = useRoute().params;
  const goal = useSelector((state) => selectGoal(state, id));
  useEffect(() => {
    if (!goal && isFocused) navigation.goBack();
  }, [goal, isFocused, navigation]);
  return goal;
};
