// What only a phone's own layout, gestures and screen readers would show, checked by what they are given.
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { device } from "../testing/device";
import { ancestors, locate, one, textOf } from "../testing/phoneScreen";
import { phoneUser } from "../testing/phoneUser";
import { checkIn, entry, goal, TODAY } from "../testing/records";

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
  expect([props["aria-live"], props.collapsable, device.spoken]).toEqual([
    "polite",
    false,
    Platform.OS === "ios" ? ["This can't be empty."] : [],
  ]);
});

test("the Done bar of iOS's number keypad takes the app's own word", async () => {
  const goals = [goal("Run", { count: { target: 100, unit: "km" } })];
  await user.start({ data: { goals }, language: "de-DE" });
  await user.tap("goal-check");
  const { props } = await one({ id: "amount-input" });
  expect(props.inputAccessoryViewButtonLabel).toBe("Fertig");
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

test("the system's date picker answers a form, and a dialog", async () => {
  await user.start({ data: { diary: [entry("2027-06-01", "Swam")] } });
  await user.tap("tab-diary");
  await user.tap("add-entry");
  await user.pickDate("diary-date", "2027-06-01");
  await user.reads("diary-text", "Swam");
  await user.tap("move-entry");
  await user.pickDate("move-date", "2027-05-20");
  await user.tap("move");
  await user.hasStored(({ diary }) =>
    expect(diary).toMatchObject([{ date: "2027-05-20", text: "Swam" }]),
  );
});

test("going from a goal to a note's day and to that goal again never reorders the native stack", async () => {
  const checkIns = [checkIn("Run", "2027-06-08", { note: "Windy" })];
  await user.start({ data: { goals: [goal("Run")], checkIns } });
  const stack = () =>
    screen.root
      .findAllByType("RNSScreen")
      .map(({ props }) => props.screenId)
      .filter(Boolean);
  await user.openGoal("Run");
  await user.tapText("Windy");
  const before = stack();
  expect(before).toHaveLength(3);
  await user.tapText("Run");
  await user.counts("edit-goal", 1);
  expect(stack().slice(0, 3)).toEqual(before);
});

test("two rows tapped at once open one screen, for the later row", async () => {
  const diary = [entry(TODAY, "First"), entry("2027-06-01", "Second")];
  await user.start({ data: { diary } });
  await user.tap("tab-diary");
  await user.counts("diary-row", 2);
  for (const row of locate({ id: "diary-row" }))
    await act(async () => row.props.onClick({}));
  await user.reads("diary-text", "Second");
  await user.tap("back");
  await user.counts("diary-row", 2);
});

test("a change of month or year is spoken, and opening the calendar is not", async () => {
  await user.start({ data: { goals: [goal("Run")] } });
  for (const id of [
    "tab-calendar",
    "month-previous",
    "month-name",
    "year-previous",
  ])
    await user.tap(id);
  expect(device.spoken).toEqual(["May 2027", "2026"]);
});

test("a step in a rhythm's number is spoken", async () => {
  await user.start();
  for (const id of ["add-goal", "per-week", "times-more"]) await user.tap(id);
  expect(device.spoken).toEqual(["4 days a week"]);
});

test("tabs, toggles and the year list say what is selected, by a role that the phone knows", async () => {
  await user.start({ data: { goals: [goal("Run")] } });
  const selected = (role) =>
    screen.getAllByRole(role, { selected: true }).map(textOf);
  expect(selected(Platform.OS === "ios" ? "button" : "tab")).toEqual([
    "Active",
    "Goals",
  ]);
  await user.tap("year-filter");
  // The dropdown's hidden button makes the testing library take its whole list for hidden.
  const year = screen.getByRole("radio", {
    checked: true,
    includeHiddenElements: true,
  });
  expect(textOf(year)).toBe("2027");
});

test("a dialog takes the screen reader to its heading", async () => {
  await user.start({ data: { goals: [goal("Run")] } });
  await user.tap("add-goal");
  await user.type("goal-title-input", "Swim");
  await user.tap("back");
  fireEvent(await one({ text: "Discard changes?" }), "layout");
  const [view, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([view.props.children, event]).toEqual(["Discard changes?", "focus"]);
});

test("Keep editing and Discard end the dialog in one order, with or without a third choice", async () => {
  const buttons = async () =>
    within(await one({ id: "dialog" }))
      .getAllByRole("button")
      .map(textOf);
  await user.start();
  await user.tap("add-goal");
  await user.type("goal-title-input", "Swim");
  await user.tap("back");
  expect(await buttons()).toEqual(["Keep editing", "Discard"]);
  await user.tap("confirm");
  await user.tap("tab-diary");
  await user.tap("add-entry");
  await user.type("diary-text", "Swam");
  await user.tap("back");
  expect(await buttons()).toEqual([
    "Keep for later",
    "Keep editing",
    "Discard",
  ]);
});
