import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { windowDays } from "../../rules/checkIns";
import StripDay from "./StripDay";

/** Today and the seven days before, each one tap from checked. */
const WeekStrip = ({ goal }) => {
  const today = useSelector(selectToday);
  return (
    <View style={styles.strip}>
      {windowDays(today).map((date) => (
        <StripDay key={date} goal={goal} date={date} isToday={date === today} />
      ))}
    </View>
  );
};

export default memo(WeekStrip);

const styles = StyleSheet.create({
  strip: { flexDirection: "row", marginTop: 16, marginHorizontal: -2 },
});
