import { acceptanceChecks } from "../testing/scenarios/acceptance";
import { fieldCases } from "../testing/scenarios/fieldCases";
import { phoneUser } from "../testing/phoneUser";

const user = phoneUser();

describe("acceptance checks", () => acceptanceChecks(user));
describe("cases from the field", () => fieldCases(user));
