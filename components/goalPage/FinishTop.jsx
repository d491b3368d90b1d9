import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector, useStore } from "react-redux";
import { TARGET } from "../../constants/theme";
import { selectCompletion, selectSubGoals } from "../../redux/selectors/goals";
import { selectMeasure } from "../../redux/selectors/progress";
import { reopenGoal } from "../../redux/thunks/achievements";
import { finishOf } from "../../rules/achievements";
import { dayFromNumber } from "../../rules/days";
import { ownedBy } from "../../rules/goals";
import { isLatest } from "../../rules/measure";
import { countDone } from "../../rules/progress";
import { whileUnchanged } from "../../rules/undo";
import ProgressRing from "../charts/ProgressRing";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useEffort, useLifetime } from "../goals/useEffort";
import { useMeasureText } from "../goals/useMeasureText";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";
import Figure, { Figures } from "../ui/Figure";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import PillButton from "../ui/PillButton";
import Tap from "../ui/Tap";

/** Reopening removes the completion, so it asks first if that has a `note`. */
const Reopen = ({ goal, note }) => {
  const store = useStore();
  const ask = useDialog();
  const { t } = useLocale();
  const reopen = useAction(() => reopenGoal(goal), { about: goal.title });
  const askAboutNote = () =>
    ask(ConfirmDialog, {
      title: t("completion.reopenTitle"),
      subject: note,
      body: t("completion.reopenBody"),
      confirm: t("completion.reopen"),
      isDestructive: true,
      stillHolds: whileUnchanged(
        ({ achievements }) => ownedBy(achievements, goal.id),
        store.getState().records,
      ),
    });
  return (
    <PillButton
      testID="reopen"
      look="quiet"
      label={t("completion.reopen")}
      onPress={async () => {
        if (!note || (await askAboutNote())) reopen();
      }}
      style={layout.aside}
    />
  );
};

/** The top of a completed goal's page, which is its celebration. Nothing in it depends on today. */
const FinishTop = ({ goal, name }) => {
  const navigation = useNavigation();
  const { t, say, format, listOf } = useLocale();
  const { outcomeText } = useMeasureText();
  const effort = useEffort(goal);
  // The completion is missing only while the achievements cannot be read.
  const completion = useSelector((state) => selectCompletion(state, goal.id));
  const { color } = goal;
  const { took = null, early } = completion
    ? finishOf(goal, completion.date, dayFromNumber(effort.first))
    : {};
  const finished = useSelector((state) =>
    countDone(selectSubGoals(state, goal.id)),
  );
  const { bestStreak } = useLifetime(goal);
  const counted = useSelector(
    (state) => goal.count && selectMeasure(state, goal),
  );

  return (
    <View style={styles.top}>
      <View style={styles.centre}>
        <ProgressRing
          percent={100}
          color={color}
          above={<Icon name="star" size={40} tone="star" />}
        />
        <Label role="heading" kind="screen" centered style={styles.name}>
          {name}
        </Label>
        {completion && (
          <Tap
            testID="completion-day"
            accessibilityHint={t("completion.change")}
            onPress={() =>
              navigation.navigate("AchievementForm", { id: completion.id })
            }
            style={styles.day}
          >
            <Label tone="muted" centered style={styles.date}>
              {listOf([
                say("completion.on", { day: completion.date }),
                ...(early ? [t("completion.early", { count: early })] : []),
              ])}
            </Label>
            <Icon name="create-outline" size={16} tone="muted" />
          </Tap>
        )}
      </View>
      <Figures>
        {counted && (
          <Figure
            testID="page-total"
            isWide
            value={outcomeText(counted)}
            label={t(isLatest(counted) ? "goal.progress" : "count.total")}
            color={color}
          />
        )}
        {effort.checkIns === 0 && finished > 0 && (
          <Figure
            value={format.number(finished)}
            label={t("subGoals.title")}
            color={color}
          />
        )}
        {effort.checkIns !== 0 && (
          <Figure
            testID="total-check-ins"
            value={format.number(effort.checkIns)}
            label={t("day.checkIns")}
            color={color}
          />
        )}
        <Figure
          testID="days-taken"
          value={t("common.days", { count: took })}
          label={t("completion.took")}
          color={color}
        />
        {bestStreak !== 0 && (
          <Figure
            testID={effort.thisPeriod ? "period-streak" : "best-streak"}
            value={t(`common.${effort.unit}`, { count: bestStreak })}
            label={t("goal.bestStreak")}
            color={color}
          />
        )}
      </Figures>
      <View style={styles.buttons}>
        <PillButton
          testID="write-about-it"
          icon="create-outline"
          label={t("completion.write")}
          onPress={() =>
            navigation.navigate("DiaryEditor", {
              date: completion?.date,
              goalId: goal.id,
            })
          }
          style={layout.fill}
        />
        <Reopen goal={goal} note={completion?.note} />
      </View>
      {Boolean(goal.description) && (
        <Label tone="muted">{goal.description}</Label>
      )}
      {goal.targetDate && (
        <Label kind="detail" tone="muted">
          {say("goal.target", { day: goal.targetDate })}
        </Label>
      )}
    </View>
  );
};

export default FinishTop;

const styles = StyleSheet.create({
  top: { gap: 10 },
  centre: { alignItems: "center" },
  name: { marginTop: 12 },
  day: {
    minHeight: TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  date: { flexShrink: 1 },
  buttons: { flexDirection: "row", gap: 14 },
});
