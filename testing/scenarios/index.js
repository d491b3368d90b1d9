import { acceptanceChecks } from "./acceptance";
import { calendarFlows } from "./calendarFlows";
import { countFlows } from "./countFlows";
import { countForms } from "./countForms";
import { diaryCases } from "./diaryCases";
import { diaryFlows } from "./diaryFlows";
import { draftFlows } from "./draftFlows";
import { effortFlows } from "./effortFlows";
import { fieldCases } from "./fieldCases";
import { finishFlows } from "./finishFlows";
import { goalFlows } from "./goalFlows";
import { landmarkFlows } from "./landmarkFlows";
import { newYear } from "./newYear";
import { pauseFlows } from "./pauseFlows";
import { remedies } from "./remedies";
import { resolutions } from "./resolutions";
import { rhythmFlows } from "./rhythmFlows";
import { slips } from "./slips";
import { staleFlows } from "./staleFlows";
import { yearFlows } from "./yearFlows";

const suiteOf = (groups) => (user) =>
  describe.each(Object.keys(groups))("%s", (name) => groups[name](user));

// The scenarios are split into suites that can run side by side.
export const acceptance = suiteOf({ acceptanceChecks });
export const basics = suiteOf({
  fieldCases,
  diaryCases,
  diaryFlows,
  draftFlows,
  slips,
  landmarkFlows,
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
export const additions = suiteOf({
  rhythmFlows,
  pauseFlows,
  countFlows,
  countForms,
  staleFlows,
  resolutions,
});
