import { useSelector } from "react-redux";
import { selectGoals, selectToday } from "../../redux/selectors/basics";
import { nextColor } from "../../rules/goals";
import { rhythmOn } from "../../rules/rhythms";
import { useExamples } from "../goals/useExamples";
import { useLocale } from "../providers/contexts";

/**
 * What the goal form opens with, for a stored `goal`, a named `example` or a blank goal: its
 * `fields`, and the sub-goals `planned` for an example. Numbers are text while they are in the form.
 */
export const useOpenedGoal = (goal, exampleName) => {
  const { t, format } = useLocale();
  const today = useSelector(selectToday);
  const examples = useExamples();
  const color = useSelector((state) => nextColor(selectGoals(state)));
  const source = goal ?? examples[exampleName] ?? {};
  const { target, unit, before } = source.count ?? {};

  return {
    fields: {
      title: source.title ?? "",
      description: source.description ?? "",
      targetDate: source.targetDate ?? null,
      color: source.color ?? color,
      category: source.category ?? null,
      // A new goal has no year of its own until the user steps to one.
      ...(goal && { year: goal.year }),
      rhythm: rhythmOn(source, today),
      target: target ? format.number(target) : "",
      unit: unit ?? "",
      before: before ? format.number(before) : "",
    },
    planned: Array.from({ length: source.books ?? 0 }, (_, index) => ({
      title: `${t("several.example")} ${format.digits(index + 1)}`,
    })),
  };
};
