import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { selectChosenGoal, selectPeriod } from "../../redux/selectors/calendar";
import { goalChosen, monthChosen } from "../../redux/slices/calendar";
import { addMonths } from "../../rules/days";
import { useDiary } from "../diary/useDiary";
import { useLocale } from "../providers/contexts";
import FoldRow from "../ui/FoldRow";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import SectionTitle from "../ui/SectionTitle";
import { useGestures } from "../ui/useGestures";
import AchievementRow from "./AchievementRow";
import LegendRow from "./LegendRow";
import MonthGrid from "./MonthGrid";
import MonthHeader from "./MonthHeader";
import YearView from "./YearView";

const LEGEND_ROWS = 10;

/** A month or its year, and under either the same legend and list of achievements. */
const PeriodList = ({ month, isYear }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t, rtl } = useLocale();
  const { Root, Swipe, postponeGestures } = useGestures();
  const list = useRef(null);
  const period = isYear ? month.slice(0, 4) : month;
  const { legend, achievements, markers } = useSelector((state) =>
    selectPeriod(state, period),
  );
  const chosenId = useSelector(selectChosenGoal)?.id;
  const [isOpen, setIsOpen] = useState(false);
  useDiary();

  const openDay = (date) => navigation.navigate("DayDetail", { date });
  const turn = (by) => dispatch(monthChosen(addMonths(month, by)));

  // A goal chosen far down a long legend would change a grid that is out of view. The legend folds, with that goal in it.
  const choose = (id) => {
    dispatch(goalChosen(id === chosenId ? null : id));
    if (!isOpen) return;
    setIsOpen(false);
    list.current.scrollToOffset({ offset: 0, animated: false });
  };

  const listed = legend.filter(
    ({ goal }, index) => isOpen || index < LEGEND_ROWS || goal.id === chosenId,
  );
  const most =
    isYear && legend.reduce((max, { dates }) => Math.max(max, dates.length), 1);
  const rows = [
    ...listed.map(({ goal, dates, stars }) => (
      <LegendRow
        key={`goal ${goal.id}`}
        {...{ goal, stars, most, chosenId }}
        count={dates.length}
        onPress={choose}
      />
    )),
    (isOpen ? legend.length > LEGEND_ROWS : legend.length > listed.length) && (
      <FoldRow
        key="more"
        testID="legend-more"
        title={t(isOpen ? "common.fewer" : "common.more", {
          total: legend.length - listed.length,
        })}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
    ),
    achievements.length > 0 && (
      <SectionTitle key="heading">
        {t(isYear ? "calendar.yearAchievements" : "calendar.achievements")}
      </SectionTitle>
    ),
    ...achievements.map((star) => (
      <AchievementRow
        key={`star ${star.id}`}
        achievement={star}
        isDated
        onPress={() => openDay(star.date)}
      />
    )),
  ].filter(Boolean);

  return (
    <Root
      style={layout.fill}
      onStartShouldSetResponderCapture={postponeGestures}
    >
      <FlatList
        ref={list}
        data={rows}
        renderItem={({ item }) => item}
        initialNumToRender={7}
        windowSize={3}
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <>
            {isYear ? (
              <YearView month={month} markers={markers} stars={achievements} />
            ) : (
              <>
                <MonthHeader
                  month={month}
                  onTurn={turn}
                  onJump={(picked) => dispatch(monthChosen(picked))}
                />
                <Swipe onSwipe={(side) => turn(rtl ? side : -side)}>
                  <MonthGrid
                    month={month}
                    markers={markers}
                    onOpenDay={openDay}
                  />
                </Swipe>
              </>
            )}
            {!Object.keys(markers).length && !chosenId && (
              <Label tone="muted" centered style={styles.hint}>
                {t("calendar.empty")}
              </Label>
            )}
          </>
        }
      />
    </Root>
  );
};

export default PeriodList;

const styles = StyleSheet.create({ hint: { marginTop: 20 } });
