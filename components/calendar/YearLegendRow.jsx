import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import {
  selectIsCompletedIn,
  selectYearResult,
} from "../../redux/selectors/calendar";
import ProgressBar from "../charts/ProgressBar";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import LegendRow from "./LegendRow";
import { useResultText } from "./useResultText";

/** A goal's year in its own terms. A goal that was completed in that year has a star. */
const YearLegendRow = ({ goal, year, ...row }) => {
  const colors = useTheme();
  const { t } = useLocale();
  const resultText = useResultText();
  const result = useSelector((state) => selectYearResult(state, goal, year));
  const isCompleted = useSelector((state) =>
    selectIsCompletedIn(state, goal.id, year),
  );
  return (
    <LegendRow
      goal={goal}
      badge={
        isCompleted && (
          <Icon
            testID="legend-star"
            name="star"
            size={14}
            tone="star"
            label={t("completion.star")}
          />
        )
      }
      figure={resultText(result)}
      bar={
        <View style={styles.bar}>
          {result?.percent !== undefined && (
            <ProgressBar
              percent={result.percent}
              color={goal.color}
              style={{ backgroundColor: colors.hairline }}
            />
          )}
        </View>
      }
      {...row}
    />
  );
};

export default YearLegendRow;

const styles = StyleSheet.create({ bar: { width: "13%" } });
