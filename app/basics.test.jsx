import { phoneUser } from "../testing/phoneUser";
import { basics } from "../testing/scenarios";

basics(phoneUser());
