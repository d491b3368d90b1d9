import { phoneUser } from "../testing/phoneUser";
import { additions } from "../testing/scenarios";

additions(phoneUser());
