import { calendarFlows } from "../testing/scenarios/calendarFlows";
import { diaryFlows } from "../testing/scenarios/diaryFlows";
import { goalFlows } from "../testing/scenarios/goalFlows";
import { browserUser } from "./browserUser";

const user = browserUser();

describe("goals", () => goalFlows(user));
describe("calendar", () => calendarFlows(user));
describe("diary, settings and backup", () => diaryFlows(user));
