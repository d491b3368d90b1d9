import { phoneUser } from "../testing/phoneUser";
import { depths } from "../testing/scenarios";

depths(phoneUser());
