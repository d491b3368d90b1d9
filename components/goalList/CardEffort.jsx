import { StyleSheet, useWindowDimensions, View } from "react-native";
import { isMet } from "../../rules/periods";
import { useRhythmText } from "../goals/useRhythmText";
import { useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import RecentDays from "./RecentDays";

/** A flame and "55 days". */
const Streak = ({ effort: { streak, unit, thisPeriod } }) => {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const isLit = Boolean(streak);
  return (
    <View style={[styles.streak, { minWidth: 68 * fontScale }]}>
      <Icon
        label={t("goal.currentStreak")}
        name={isLit ? "flame" : "flame-outline"}
        size={13}
        tone={isLit ? "flame" : "muted"}
      />
      <Label
        testID={thisPeriod ? "goal-period-streak" : "goal-streak"}
        kind={isLit ? "factBold" : "fact"}
        tone={isLit ? "text" : "muted"}
        style={styles.shrinking}
      >
        {t(`common.${unit}`, { count: streak })}
      </Label>
    </View>
  );
};

/**
 * "1 of 3 this week" or "Done this week". "0 of 1" is left out, and the rhythm stands in for it if
 * the line would be blank. The text keeps to one line, so that a check never makes the card taller.
 */
const ThisPeriod = ({ effort: { thisPeriod, rhythm, streak } }) => {
  const { t } = useLocale();
  const rhythmText = useRhythmText();
  const { per, count, needed } = thisPeriod;
  const isLeftOut = count === 0 && needed === 1;
  if (isLeftOut && streak !== 0) return null;

  const figure = t("common.outOf", { done: count, total: needed });
  let text = t(`thisPeriod.${per}`, { figure });
  if (isMet(thisPeriod)) text = t(`periodDone.${per}`);
  if (isLeftOut) text = rhythmText(rhythm);
  return (
    <Label
      testID={isLeftOut ? "goal-rhythm" : "goal-period"}
      kind="fact"
      tone="muted"
      numberOfLines={1}
      style={styles.period}
    >
      {text}
    </Label>
  );
};

/** A card's streak. Beside it stand the last seven days or the present period, or the `pauseText` in their place. */
const CardEffort = ({ effort, color, pauseText }) => {
  const { thisPeriod, streak } = effort;
  let beside = <RecentDays effort={effort} color={color} />;
  if (thisPeriod) beside = <ThisPeriod effort={effort} />;
  return (
    <View style={styles.line}>
      {(!thisPeriod || streak !== 0) && <Streak effort={effort} />}
      {pauseText || beside}
    </View>
  );
};

export default CardEffort;

const styles = StyleSheet.create({
  line: {
    minHeight: 16,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    rowGap: 4,
  },
  streak: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 3 },
  period: { flexGrow: 1, flexShrink: 1, flexBasis: 60 },
  shrinking: { flexShrink: 1 },
});
