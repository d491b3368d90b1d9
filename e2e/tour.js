// A way through every screen and dialog, by each control that opens, closes or replaces something.
import {
  backupOf,
  checkInRun,
  entry,
  goal,
  star,
  subGoal,
  TODAY,
  weekly,
} from "../testing/records";

const TITLES = ["Run", "Read", "Swim", "Cook", "Walk", "Draw", "Sing"];

export const TOUR_DATA = {
  goals: TITLES.map((id, order) =>
    goal(id, {
      order,
      createdAt: "2027-01-01T12:00:00Z",
      ...(id === "Read" && { ...weekly(3), targetDate: "2027-03-01" }),
      ...(id === "Draw" && { count: { target: 900, unit: "min" } }),
      ...(id === "Sing" && { year: 2026, count: { target: 500 } }),
    }),
  ),
  subGoals: ["a", "b", "c"].map((title, order) =>
    subGoal("Run", title, { order, done: order < 2 }),
  ),
  checkIns: TITLES.flatMap((id) =>
    checkInRun(
      id,
      id === "Swim" ? "2027-06-08" : TODAY,
      id === "Swim" ? 5 : 40,
    ),
  ),
  achievements: [star("Run", "2027-06-05", { note: "First lap" })],
  diary: ["2027-06-04", "2027-06-05"].map((day) =>
    entry(day, "Rain", { goalIds: ["Run"] }),
  ),
};

const text = (it) => ({ text: it });
const label = (it) => ({ label: it });
const typing = (id, typed) => (user) => user.type(id, typed);
const picking = (file) => (user) => user.restore(file);

/** A step is a query to tap, or a function of the user. */
export const TOURS = {
  goals: [
    ...[
      "backup-notice-dismiss",
      "year-filter",
      text("2028"),
      "year-filter",
      text("2027"),
      "goal-rescue",
    ],
    ...[
      "add-goal",
      typing("goal-title-input", "New"),
      "back",
      text("Keep editing"),
      "save",
    ],
    ...[
      text("Sing"),
      "start-again",
      text("Undo"),
      text("Read"),
      "edit-goal",
      "save",
    ],
    ...[
      text("Cook"),
      "set-aside",
      "toast",
      "back",
      "set-aside-row",
      text("Resume"),
      "toast",
    ],
    ...[text("Walk"), "delete", text("Cancel"), "delete", "confirm", "toast"],
  ],
  page: [
    ...[
      text("Run"),
      "today-note",
      typing("dialog-input", "Fine"),
      "save",
      label("Rename or delete: a"),
      text("Cancel"),
    ],
    ...[
      label("Rename or delete: a"),
      text("Delete"),
      text("Undo"),
      label("c"),
      text("Not yet"),
    ],
    ...["add-several", typing("several-text", "d\ne"), "save", text("Undo")],
    ...[
      "all-check-ins",
      "history-row",
      text("Cancel"),
      "back",
      "mark-achievement",
      "save",
      "toast",
    ],
    ...[
      text("First lap"),
      "delete",
      "confirm",
      "mark-complete",
      (user) => user.touch("days-taken"),
      "toast",
    ],
    ...[
      "completion-day",
      "back",
      "write-about-it",
      "back",
      "back",
      "filter-completed",
      "completed-row",
      "reopen",
      text("Undo"),
    ],
  ],
  additions: [
    ...[
      text("Draw"),
      "today-note",
      typing("amount-input", "300"),
      "save",
      "toast",
      "story-row",
      "save",
      "toast",
      "check-in-today",
      "remove-check-in",
      "toast",
    ],
    ...[
      "time-off",
      "time-off-all",
      "save",
      "toast",
      "paused-until",
      "back",
      "edit-goal",
      "per-week",
      "from-start",
      "save",
    ],
    ...[
      "yesterday",
      "back",
      "add-goal",
      "choose-example",
      text("Run 1,000 km"),
      "save",
    ],
  ],
  rest: [
    ...[
      "tab-calendar",
      "month-name",
      text("Jun"),
      "day-2027-06-05",
      "achievement-row",
      "back",
      "day-entry",
      "save",
    ],
    ...[
      "mark-achievement",
      "milestone-goal",
      { text: "Swim", within: "choices" },
      "save",
      "toast",
      "back",
    ],
    ...[
      "view-year",
      (user) => user.tap("legend-row"),
      "show-all",
      "month-2027-05",
      "month-today",
    ],
    ...[
      "tab-diary",
      "diary-row",
      typing("diary-text", "Sun"),
      "back",
      "confirm",
      "diary-row",
      "move-entry",
      "move",
    ],
    ...[
      "add-entry",
      typing("diary-text", "Today"),
      "save",
      "diary-row",
      "delete",
      "confirm",
    ],
    ...[
      "tab-settings",
      "setting-weekStart",
      text("Monday"),
      text("Completed goals"),
      "back",
    ],
    ...[text("Contact support"), text("Close"), text("About"), text("Close")],
    ...[
      picking(backupOf({ goals: [goal("Other")] })),
      "replace-all",
      text("Undo"),
      "confirm",
      "tab-goals",
    ],
  ],
};
