import { additions } from "../testing/scenarios";
import { browserUser } from "./browserUser";

additions(browserUser());
