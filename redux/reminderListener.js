// The one place that hands reminders to the system. It follows the store, so no screen or thunk calls it.
import { shallowEqual } from "react-redux";
import { i18n } from "../locales";
import { selectGoalRecords, selectWeekStart } from "./selectors/basics";
import {
  selectIsCancellingDue,
  selectReminderPlan,
  selectReminderProblem,
  selectReminderTime,
} from "./selectors/reminder";
import { reminderProblemChanged } from "./slices/reminder";
import { finishTurningReminderOff } from "./thunks/settings";

/** Reminders need their text, so they also wait for the language to load. */
const isOn = (state) =>
  selectReminderTime(state) !== null && state.locale.tag !== null;

/** The parts of the state on which the reminders depend. */
const inputsOf = (state) => {
  if (!isOn(state)) return selectIsCancellingDue(state) ? ["off"] : [];
  return [
    selectReminderTime(state),
    selectGoalRecords(state),
    selectWeekStart(state),
    state.today,
    state.locale.tag,
  ];
};

/** Keeps the system's reminders in step with the store. Returns the function that stops. */
export const keepRemindersScheduled = (store, reminders, { clock, log }) => {
  const replaceReminders = reminders.createScheduler();
  let inputs = [];
  let mayHaveReminders = false;
  let queue = Promise.resolve();

  const t = (key, values) =>
    i18n.t(key, { ...values, lng: store.getState().locale.tag });

  const wordedPlan = () => {
    const present = { now: clock.now(), timeZone: reminders.timeZone() };
    return selectReminderPlan(store.getState(), present).map((reminder) => ({
      ...reminder,
      title: t("reminder.title"),
      body: t("reminder.body", { count: reminder.count }),
    }));
  };

  /** Resolves with the problem for the Settings row, or null. */
  const schedule = async () => {
    const isAllowed = await reminders.isAllowed(t("reminder.title"));
    if (!isOn(store.getState())) {
      await replaceReminders([]);
      mayHaveReminders = false;
      await store.dispatch(finishTurningReminderOff()).catch(log);
      return null;
    }
    await replaceReminders(isAllowed ? wordedPlan() : []);
    return isAllowed ? null : "blocked";
  };

  const scheduleAndReport = async () => {
    const state = store.getState();
    if (isOn(state) || selectIsCancellingDue(state)) mayHaveReminders = true;
    // While the reminder is off and nothing is left to cancel, the library is not even loaded.
    if (!mayHaveReminders) return;
    const problem = await schedule().catch((error) => {
      log(error);
      return "failed";
    });
    if (problem !== selectReminderProblem(store.getState()))
      store.dispatch(reminderProblemChanged(problem));
  };

  // Updates run one at a time, so an older plan never overwrites a newer one.
  const update = () => {
    queue = queue.then(scheduleAndReport).catch(log);
  };

  const updateIfChanged = () => {
    const latestInputs = inputsOf(store.getState());
    if (shallowEqual(inputs, latestInputs)) return;
    inputs = latestInputs;
    update();
  };

  updateIfChanged();
  const stopFollowingStore = store.subscribe(updateIfChanged);
  // The permission and the time zone change outside the app. The clock calls `update` on return to
  // the foreground and at each minute, which also gives a failure another try.
  const stopFollowingClock = clock.watch(update);
  return () => {
    stopFollowingStore();
    stopFollowingClock();
  };
};
