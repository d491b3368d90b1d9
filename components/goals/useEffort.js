import { useSelector } from "react-redux";
import { selectEffort, selectLifetime } from "../../redux/selectors/checkIns";

// rules/effort.js describes what these hooks return. The figures are null while some check-ins
// cannot be read.

export const useEffort = (goal) =>
  useSelector((state) => selectEffort(state, goal));

export const useLifetime = (goal) =>
  useSelector((state) => selectLifetime(state, goal));
