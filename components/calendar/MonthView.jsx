import { useNavigation } from "@react-navigation/native";
import { FlatList, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import {
  selectAchievementsIn,
  selectMonthMarkers,
} from "../../redux/selectors/calendar";
import { useDiary } from "../hooks/useDiary";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import SectionTitle from "../ui/SectionTitle";
import { useGestures } from "../ui/useGestures";
import AchievementRow from "./AchievementRow";
import MonthGrid from "./MonthGrid";
import MonthHeader from "./MonthHeader";
import WeekdayHeadings from "./WeekdayHeadings";

const MonthView = ({ month, onTurn, onJump }) => {
  const navigation = useNavigation();
  const { t, format, rtl } = useLocale();
  const { Root, Swipe, noteTouch } = useGestures();
  const markers = useSelector((state) => selectMonthMarkers(state, month));
  const achievements = useSelector((state) =>
    selectAchievementsIn(state, month),
  );
  useDiary();
  const openDay = (date) => navigation.navigate("DayDetail", { date });

  return (
    <Root style={layout.fill} onStartShouldSetResponderCapture={noteTouch}>
      <FlatList
        data={achievements}
        keyExtractor={({ id }) => id}
        initialNumToRender={4}
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <>
            <View style={styles.month}>
              <MonthHeader month={month} onTurn={onTurn} onJump={onJump} />
              <WeekdayHeadings />
              <Swipe onSwipe={(side) => onTurn(rtl ? side : -side)}>
                <MonthGrid
                  month={month}
                  markers={markers}
                  onOpenDay={openDay}
                />
              </Swipe>
            </View>
            {achievements.length > 0 && (
              <SectionTitle>{t("calendar.achievements")}</SectionTitle>
            )}
            {Object.keys(markers).length === 0 && (
              <Label tone="muted" centered style={styles.hint}>
                {t("calendar.empty")}
              </Label>
            )}
          </>
        }
        renderItem={({ item }) => (
          <AchievementRow
            achievement={item}
            onPress={() => openDay(item.date)}
            trailing={
              <Label kind="detail" tone="muted">
                {format.day(item.date, "dayMonth")}
              </Label>
            }
          />
        )}
      />
    </Root>
  );
};

export default MonthView;

const styles = StyleSheet.create({
  // Seven 44 px targets need more than the gutters leave of a 320 px screen.
  month: { marginHorizontal: -10 },
  hint: { marginTop: 20 },
});
