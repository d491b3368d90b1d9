import { acceptanceChecks } from "../testing/scenarios/acceptance";
import { fieldCases } from "../testing/scenarios/fieldCases";
import { browserUser } from "./browserUser";

const user = browserUser();

describe("acceptance checks", () => acceptanceChecks(user));
describe("cases from the field", () => fieldCases(user));
