import { depths } from "../testing/scenarios";
import { browserUser } from "./browserUser";

depths(browserUser());
