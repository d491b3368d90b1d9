import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectIsDraftUnstored } from "../../redux/selectors/diary";
import { firstLine } from "../../rules/diary";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import Row from "../ui/Row";
import Tile from "../ui/Tile";

const DraftRow = ({ draft: { date, fields } }) => {
  const navigation = useNavigation();
  const { t, say } = useLocale();
  const isUnstored = useSelector((state) => selectIsDraftUnstored(state, date));
  return (
    <Row
      testID="draft-row"
      leading={<Tile icon="create-outline" tone="accent" />}
      title={say("diary.draft", { day: date })}
      titleTone="primary"
      detail={firstLine(fields.text)}
      detailLines={1}
      onPress={() => navigation.navigate("DiaryEditor", { date })}
    >
      {isUnstored && (
        <Label kind="detail" tone="error">
          {t("errors.draftUnstored")}
        </Label>
      )}
    </Row>
  );
};

export default DraftRow;
