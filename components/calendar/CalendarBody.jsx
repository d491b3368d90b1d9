import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FlatList } from "react-native";
import { useSelector } from "react-redux";
import {
  selectCalendar,
  selectChosenId,
  selectMonth,
  selectMonthLegend,
  selectShowsYear,
  selectYearLegend,
} from "../../redux/selectors/calendar";
import { goalChosen, monthOpened } from "../../redux/slices/calendar";
import { yearName, yearOf } from "../../rules/days";
import { foldLegend } from "../../rules/markers";
import { useDiary } from "../diary/useDiary";
import { useLocale } from "../providers/contexts";
import FoldRow from "../ui/FoldRow";
import { layout } from "../ui/layout";
import SectionTitle from "../ui/SectionTitle";
import { useGestures } from "../ui/useGestures";
import EmptyHint from "./EmptyHint";
import MonthLegendRow from "./MonthLegendRow";
import MonthView from "./MonthView";
import StarRow from "./StarRow";
import YearLegendRow from "./YearLegendRow";
import YearView from "./YearView";

/**
 * A month or a year, then its legend and its stars, in one list.
 * `onShow` dispatches an action and brings its result into view.
 */
const CalendarBody = ({ listRef, onShow }) => {
  const navigation = useNavigation();
  const { t, say } = useLocale();
  const { Root, Swipe, postponeGestures } = useGestures();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const month = useSelector(selectMonth);
  const isYear = useSelector(selectShowsYear);
  const chosenId = useSelector(selectChosenId);
  const year = yearOf(month);
  const range = isYear ? yearName(year) : month;
  const { markers, stars } = useSelector((state) =>
    selectCalendar(state, range),
  );
  const legend = useSelector((state) =>
    isYear ? selectYearLegend(state, range) : selectMonthLegend(state, range),
  );
  // The pens need the diary, which is read on first use.
  useDiary();

  const openDay = (date) => navigation.navigate("DayDetail", { date });
  const choose = (goalId) => {
    setIsLegendOpen(false);
    onShow(goalChosen(goalId));
  };

  const folded = foldLegend(legend, chosenId);
  const foldedAway = legend.length - folded.length;
  const legendRows = (isLegendOpen ? legend : folded).map((row) => {
    const key = `goal ${row.goal.id}`;
    const shared = { goal: row.goal, chosenId, onChoose: choose };
    return isYear ? (
      <YearLegendRow key={key} year={year} {...shared} />
    ) : (
      <MonthLegendRow
        key={key}
        days={row.days}
        achievements={row.achievements.length}
        {...shared}
      />
    );
  });
  const foldRow = foldedAway > 0 && (
    <FoldRow
      key="fold"
      testID="legend-more"
      title={
        isLegendOpen
          ? t("common.fewer")
          : t("calendar.moreGoals", { count: foldedAway })
      }
      isOpen={isLegendOpen}
      onPress={() => setIsLegendOpen(!isLegendOpen)}
    />
  );
  const heading = stars.length > 0 && (
    <SectionTitle key="heading">
      {isYear ? say("stars.inYear", { year }) : t("stars.thisMonth")}
    </SectionTitle>
  );
  const starRows = stars.map((star) => (
    <StarRow
      key={`star ${star.id}`}
      star={star}
      isDated
      onPress={() => openDay(star.date)}
    />
  ));
  const rows = [...legendRows, foldRow, heading, ...starRows];
  const isEmpty = Object.keys(markers).length === 0 && !chosenId;

  return (
    <Root
      style={layout.fill}
      onStartShouldSetResponderCapture={postponeGestures}
    >
      <FlatList
        ref={listRef}
        data={rows.filter(Boolean)}
        renderItem={({ item }) => item}
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <>
            {isYear ? (
              <YearView
                year={year}
                markers={markers}
                stars={stars}
                onOpenMonth={(opened) => onShow(monthOpened(opened))}
              />
            ) : (
              <MonthView Swipe={Swipe} onOpenDay={openDay} />
            )}
            {isEmpty && <EmptyHint range={range} />}
          </>
        }
      />
    </Root>
  );
};

export default CalendarBody;
