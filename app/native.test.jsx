// What only a phone's own layout, gestures and screen readers would show, checked by what they are given.
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { device } from "../testing/device";
import { ancestors, one } from "../testing/phoneScreen";
import { phoneUser } from "../testing/phoneUser";
import { goal } from "../testing/records";

const user = phoneUser();
const styleOf = (node) => StyleSheet.flatten(node.props.style);

test("layout and arrows turn together with the language, in a host that ignores forceRTL", async () => {
  await user.start();
  for (const [language, isMirrored] of [
    ["עברית", true],
    ["English", false],
  ]) {
    await user.choose("language", language);
    await user.tap("tab-calendar");
    const [arrow] = (await one({ id: "month-next" })).findAllByType("Text");
    expect([
      (await user.look()).isMirrored,
      Boolean(styleOf(arrow).transform),
      device.isRtlForced,
    ]).toEqual([isMirrored, isMirrored, isMirrored]);
  }
});

test("the gesture root is outside the calendar's list, and a list's pan lets a thumb roll 10 points", async () => {
  await user.start({ data: { goals: [goal("Run")] } });
  await user.eventually(() =>
    expect(getByGestureTestId("list-drag").config).toMatchObject({
      activeOffsetYStart: -10,
      activeOffsetYEnd: 10,
    }),
  );
  await user.tap("tab-calendar");
  const around = ancestors(await one({ id: "day-2027-06-10" }))
    .map(({ type }) => type)
    .filter(
      (type) => type === GestureHandlerRootView || type === "RCTScrollView",
    );
  expect(around).toEqual(["RCTScrollView", GestureHandlerRootView]);
});

test("a form's error reaches the screen reader, and the year filter is a button to it", async () => {
  await user.start();
  expect(screen.getByRole("button", { name: "Year 2027" })).toBeTruthy();
  await user.tap("add-goal");
  await user.tap("save");
  const { props } = ancestors(await one({ text: "This can't be empty." })).find(
    (node) => node.props.role === "alert",
  );
  expect([props["aria-live"], device.spoken]).toEqual([
    "polite",
    Platform.OS === "ios" ? ["This can't be empty."] : [],
  ]);
});

test("on a wide screen, every layer of a dialog has one width, and iOS's date picker fits it", async () => {
  await user.start();
  await user.tap("add-goal");
  await user.tap(Platform.OS === "ios" ? "goal-target-input" : "save");
  if (Platform.OS === "ios") {
    for (const [id, width] of [
      ["date-room", 272],
      ["date-fit", 340],
    ])
      fireEvent(await one({ id }), "layout", {
        nativeEvent: { layout: { width } },
      });
    expect(styleOf(await one({ id: "date-fit" })).transform).toEqual([
      { scale: 0.8 },
    ]);
  } else {
    await user.type("goal-title-input", "Run");
    await user.tap("back");
  }
  const layers = screen.getAllByTestId(/^modal-surface/).map(styleOf);
  expect([layers[0].width, layers.filter(({ maxWidth }) => maxWidth)]).toEqual([
    420,
    [],
  ]);
});
