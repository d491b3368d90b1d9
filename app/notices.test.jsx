import { phoneUser } from "../testing/phoneUser";
import { entry, TODAY } from "../testing/records";

const user = phoneUser();

test("the backup row shows to someone with entries and no goals, before the diary is opened", async () => {
  const data = { diary: [entry(TODAY, "Swam")] };
  await user.start({ data, now: "2027-07-10T12:00:00Z" });
  await user.counts("backup-notice", 1);
});

test("someone who begins in late December is not asked to look back", async () => {
  await user.start({ now: "2027-12-28T12:00:00Z" });
  await user.addGoal("Run");
  await user.counts("goal-card", 1);
  await user.counts("year-notice", 0);
});
