import { StyleSheet } from "react-native";
import { MOOD_FACES } from "../../constants/choices";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import Tile from "../ui/Tile";

const MoodTile = ({ mood }) => {
  const colors = useTheme();
  const { t } = useLocale();
  return (
    <Tile icon="pencil" color={colors.accent}>
      {mood && (
        <Label
          role="img"
          aria-label={t(`moods.${mood}`)}
          allowFontScaling={false}
          style={styles.face}
        >
          {MOOD_FACES[mood - 1]}
        </Label>
      )}
    </Tile>
  );
};

export default MoodTile;

const styles = StyleSheet.create({ face: { fontSize: 22 } });
