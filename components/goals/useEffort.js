import { useSelector } from "react-redux";
import { selectEffort, selectLifetime } from "../../redux/selectors/checkIns";

// See rules/effort.js for both. Their figures are null while some check-ins cannot be read.

export const useEffort = (goal) =>
  useSelector((state) => selectEffort(state, goal));

export const useLifetime = (goal) =>
  useSelector((state) => selectLifetime(state, goal));
