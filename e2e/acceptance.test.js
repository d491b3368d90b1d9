import { acceptance } from "../testing/scenarios";
import { browserUser } from "./browserUser";

acceptance(browserUser());
