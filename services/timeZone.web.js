export { localDayOf as dayOnDevice } from "../rules/days";
