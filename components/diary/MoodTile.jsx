import { StyleSheet } from "react-native";
import { MOOD_FACES } from "../../constants/choices";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import Tile from "../ui/Tile";

const MoodTile = ({ mood }) => {
  const { t } = useLocale();
  return (
    <Tile icon="book-outline" tone="accent">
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
