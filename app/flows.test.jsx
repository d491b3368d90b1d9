import { calendarFlows } from "../testing/scenarios/calendarFlows";
import { diaryFlows } from "../testing/scenarios/diaryFlows";
import { goalFlows } from "../testing/scenarios/goalFlows";
import { phoneUser } from "../testing/phoneUser";

const user = phoneUser();

describe("goals", () => goalFlows(user));
describe("calendar", () => calendarFlows(user));
describe("diary, settings and backup", () => diaryFlows(user));
