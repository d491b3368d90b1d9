import { basics } from "../testing/scenarios";
import { browserUser } from "./browserUser";

basics(browserUser());
