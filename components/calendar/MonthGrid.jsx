import { useMemo } from "react";
import { StyleSheet } from "react-native";
// The package's index would also load its agenda, its timeline and all of lodash.
import Calendar from "react-native-calendars/src/calendar";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { firstDayOf } from "../../rules/days";
import { useStableCallback } from "../hooks/useStableCallback";
import { useWeekStart } from "../hooks/useWeekStart";
import { useLocale } from "../providers/contexts";
import DayCell from "./DayCell";

const TURN_DISTANCE = 60;
const SLIDE_IN = 80;

// The library caches its theme at mount, so it is given no colours: the cells draw their own.
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const NoHeader = () => null;

/** `onTurn` gets 1 or -1 after a swipe. The grid follows the finger. */
const MonthGrid = ({ month, markers, onTurn, onOpenDay }) => {
  const { rtl } = useLocale();
  const weekStart = useWeekStart();
  const shift = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  const turn = useStableCallback((side) => onTurn(rtl ? side : -side));
  // A browser ends a mouse swipe with a click on the day under it.
  const open = useStableCallback(
    ({ dateString }) => shift.get() === 0 && onOpenDay(dateString),
  );

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("month-swipe")
        .activeOffsetX([-12, 12])
        .failOffsetY([-16, 16])
        .onUpdate(({ translationX }) => shift.set(translationX))
        .onEnd(({ translationX, velocityX }, isFinished) => {
          const reach = translationX + velocityX / 10;
          if (isFinished && Math.abs(reach) > TURN_DISTANCE) {
            scheduleOnRN(turn, Math.sign(reach));
            shift.set(-Math.sign(reach) * SLIDE_IN);
          }
          shift.set(withTiming(0, { duration: 180 }));
        }),
    [shift, turn],
  );

  return (
    <GestureHandlerRootView style={styles.window}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={following}>
          {/* A new key, because the library announces a changed month in English. */}
          <Calendar
            key={month}
            current={firstDayOf(month)}
            firstDay={weekStart}
            markedDates={markers}
            dayComponent={DayCell}
            customHeader={NoHeader}
            onDayPress={open}
            hideExtraDays
            disableMonthChange
            theme={THEME}
            style={styles.grid}
          />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
};

export default MonthGrid;

const styles = StyleSheet.create({
  window: { overflow: "hidden" },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
