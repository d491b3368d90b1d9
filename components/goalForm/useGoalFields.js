import { useSelector } from "react-redux";
import { selectGoals, selectToday } from "../../redux/selectors/basics";
import { selectYear } from "../../redux/selectors/goals";
import { nextColor } from "../../rules/goals";
import { rhythmOn } from "../../rules/rhythms";
import { useFields } from "../forms/useForm";
import { useExamples } from "../goals/useExamples";
import { useLocale } from "../providers/contexts";

/**
 * The goal form's values (see `useFields`), for a stored `goal`, a named example or a blank goal.
 * Numbers are text while they are in the form. `planned` are an example's sub-goals.
 *
 * A new goal's year follows the list's filter, and its target date follows its example for that
 * year, until the user changes them.
 */
export const useGoalFields = (goal, { example, year: chosenYear }) => {
  const { t, format } = useLocale();
  const today = useSelector(selectToday);
  const filterYear = useSelector(selectYear);
  const examplesFor = useExamples();
  const color = useSelector((state) => nextColor(selectGoals(state)));
  const source = goal ?? examplesFor(filterYear)[example] ?? {};
  const { target, unit, before, kind } = source.count ?? {};
  const asText = (number) => (number == null ? "" : format.number(number));

  const form = useFields({
    title: source.title ?? "",
    description: source.description ?? "",
    color: source.color ?? color,
    category: source.category ?? null,
    startDate: source.startDate ?? null,
    ...(goal && { year: goal.year, targetDate: goal.targetDate ?? null }),
    rhythm: rhythmOn(source, today),
    target: asText(target),
    unit: unit ?? "",
    kind: kind ?? "sum",
    before: before === 0 && kind !== "latest" ? "" : asText(before),
  });
  const ownYear = form.fields.year ?? chosenYear;
  const year = ownYear ?? filterYear;
  const targetDate = examplesFor(year)[example]?.targetDate ?? null;
  const fields = { year, targetDate, ...form.fields };

  return {
    fields,
    changed: form.changed,
    field: (name) => ({ ...form.field(name), value: fields[name] }),
    /** The year that the user has chosen, if any. */
    ownYear,
    planned: Array.from({ length: source.books ?? 0 }, (_, index) => ({
      title: `${t("several.example")} ${format.digits(index + 1)}`,
    })),
  };
};
