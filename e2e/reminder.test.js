import { checkInRun, goal, TODAY } from "../testing/records";
import { browserUser } from "./browserUser";

const user = browserUser();

test("a browser has neither the reminder's offer nor its row", async () => {
  await user.start({
    data: { goals: [goal("Run")], checkIns: checkInRun("Run", TODAY, 5) },
  });
  await user.counts("goal-card", 1);
  await user.counts("reminder-notice", 0);
  await user.tap("tab-settings");
  await user.counts("setting-theme", 1);
  await user.counts("setting-reminder", 0);
});
