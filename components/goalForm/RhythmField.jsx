import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { RHYTHM_KINDS } from "../../constants/choices";
import { MAX_TIMES } from "../../constants/limits";
import { TARGET } from "../../constants/theme";
import { selectWeekStart } from "../../redux/selectors/basics";
import { sampleWeek, weekdayOf } from "../../rules/days";
import { hasNumber, usualRhythm, withWeekdays } from "../../rules/rhythms";
import ChipRow from "../forms/ChipRow";
import Chips from "../forms/Chips";
import { useSpokenChange } from "../hooks/useSpokenChange";
import { useLocale, useTheme } from "../providers/contexts";
import IconButton from "../ui/IconButton";
import Label from "../ui/Label";
import { layout } from "../ui/layout";

const HINTS = { week: "rhythm.weekdays", any: "rhythm.anyHint" };

/** "3 days a week", with − and +. Changing the number clears the chosen weekdays. */
const Times = ({ rhythm: { per, times }, onChange }) => {
  const colors = useTheme();
  const { t } = useLocale();
  const text = t(`timesPer.${per}`, { count: times });
  useSpokenChange(text);
  const button = [styles.step, { backgroundColor: colors.tint }];
  return (
    <View style={styles.times}>
      <Label testID="times" aria-live="polite" style={layout.fill}>
        {text}
      </Label>
      <IconButton
        testID="times-fewer"
        icon="remove"
        label={t("rhythm.fewer")}
        disabled={times <= 1}
        onPress={() => onChange({ per, times: times - 1 })}
        style={button}
      />
      <IconButton
        testID="times-more"
        icon="add"
        label={t("rhythm.more")}
        disabled={times >= MAX_TIMES[per]}
        onPress={() => onChange({ per, times: times + 1 })}
        style={button}
      />
    </View>
  );
};

const Weekdays = ({ rhythm, onChange }) => {
  const { t, format } = useLocale();
  const weekStart = useSelector(selectWeekStart);
  // Unchoosing every weekday brings back the number from before the first was chosen.
  const [openTimes, setOpenTimes] = useState(rhythm.times);
  const choose = (weekdays) => {
    if (!rhythm.weekdays) setOpenTimes(rhythm.times);
    onChange(withWeekdays({ ...rhythm, times: openTimes }, weekdays));
  };
  return (
    <ChipRow
      isSpread
      label={t("rhythm.weekdays")}
      options={sampleWeek(weekStart).map((day) => ({
        value: weekdayOf(day),
        testID: `weekday-${weekdayOf(day)}`,
        label: format.day(day, "weekdayShort"),
        spoken: format.day(day, "weekday"),
      }))}
      value={rhythm.weekdays ?? []}
      onChange={choose}
    />
  );
};

/** "How often". Going back to the kind that the form opened with brings that whole rhythm back. */
const RhythmField = ({ value, problem, onChange }) => {
  const { t } = useLocale();
  const [opened] = useState(value);
  return (
    <Chips
      isRequired
      isSpread
      label={t("rhythm.howOften")}
      hint={HINTS[value.per] && t(HINTS[value.per])}
      problem={problem}
      options={RHYTHM_KINDS.map((per) => ({
        value: per,
        testID: `per-${per}`,
        label: t(`rhythm.${per}`),
      }))}
      value={value.per}
      onChange={(per) =>
        onChange(per === opened.per ? opened : usualRhythm(per))
      }
    >
      {hasNumber(value) && <Times rhythm={value} onChange={onChange} />}
      {value.per === "week" && <Weekdays rhythm={value} onChange={onChange} />}
    </Chips>
  );
};

/** Asks whether a new rhythm leaves the past as it was. The value is true for "From now on". */
export const KeepsPastField = (field) => {
  const { t } = useLocale();
  return (
    <Chips
      isRequired
      isSpread
      label={t("rhythm.applies")}
      hint={t(field.value ? "rhythm.fromNowHint" : "rhythm.fromStartHint")}
      options={[
        { value: true, testID: "from-now", label: t("rhythm.fromNow") },
        { value: false, testID: "from-start", label: t("rhythm.fromStart") },
      ]}
      {...field}
    />
  );
};

export default RhythmField;

const styles = StyleSheet.create({
  times: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginVertical: 4,
  },
  step: { borderRadius: TARGET / 2 },
});
