import { phoneUser } from "../testing/phoneUser";
import { acceptance } from "../testing/scenarios";

acceptance(phoneUser());
