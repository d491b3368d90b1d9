import { acceptanceChecks } from "./acceptance";
import { calendarFlows } from "./calendarFlows";
import { diaryCases } from "./diaryCases";
import { diaryFlows } from "./diaryFlows";
import { effortFlows } from "./effortFlows";
import { fieldCases } from "./fieldCases";
import { finishFlows } from "./finishFlows";
import { goalFlows } from "./goalFlows";
import { newYear } from "./newYear";
import { remedies } from "./remedies";
import { slips } from "./slips";
import { yearFlows } from "./yearFlows";

const suiteOf = (groups) => (user) =>
  describe.each(Object.keys(groups))("%s", (name) => groups[name](user));

// Two suites, so that they can run side by side.
export const basics = suiteOf({
  acceptanceChecks,
  fieldCases,
  diaryCases,
  diaryFlows,
  slips,
});
export const depths = suiteOf({
  goalFlows,
  calendarFlows,
  effortFlows,
  finishFlows,
  yearFlows,
  newYear,
  remedies,
});
