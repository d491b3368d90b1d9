import { useNavigation } from "@react-navigation/native";
import { firstLine } from "../../rules/diary";
import { useLocale } from "../providers/contexts";
import Row from "../ui/Row";
import MoodTile from "./MoodTile";

const EntryRow = ({ entry: { date, mood, text } }) => {
  const navigation = useNavigation();
  const { format } = useLocale();
  return (
    <Row
      testID="diary-row"
      leading={<MoodTile mood={mood} />}
      title={format.day(date, "medium")}
      detail={firstLine(text)}
      detailLines={1}
      onPress={() => navigation.navigate("DiaryEditor", { date })}
    />
  );
};

export default EntryRow;
