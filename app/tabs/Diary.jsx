import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import DraftRow from "../../components/diary/DraftRow";
import MoodTile from "../../components/diary/MoodTile";
import { useDiary } from "../../components/diary/useDiary";
import Input from "../../components/forms/Input";
import { inputBox } from "../../components/forms/inputStyle";
import { useLocale, useTheme } from "../../components/providers/contexts";
import AddButton from "../../components/ui/AddButton";
import EmptyState from "../../components/ui/EmptyState";
import { layout } from "../../components/ui/layout";
import Loading from "../../components/ui/Loading";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import { GUTTER } from "../../constants/theme";
import { selectDrafts, selectEntries } from "../../redux/selectors/diary";
import { diarySearched } from "../../redux/slices/view";
import { firstLine } from "../../rules/diary";
import { searchFor } from "../../rules/search";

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

const renderEntry = ({ item }) => <EntryRow entry={item} />;

const Diary = ({ navigation }) => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { t } = useLocale();
  const diary = useDiary();
  const drafts = useSelector(selectDrafts);
  const query = useSelector((state) => state.view.query);
  const entries = useSelector(selectEntries);
  const isFound = searchFor(query);
  const foundEntries = (entries ?? []).filter(isFound);
  const foundDrafts = (drafts ?? []).filter(({ fields }) => isFound(fields));

  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  let nothing = null;
  if (!diary) {
    nothing = <Loading />;
  } else if (query.trim() === "") {
    nothing = (
      <EmptyState
        icon="book-outline"
        title={t("diary.empty")}
        hint={t("diary.emptyHint")}
      />
    );
  } else if (foundDrafts.length === 0) {
    nothing = <EmptyState icon="search-outline" title={t("diary.noMatches")} />;
  }

  return (
    <Screen
      isTab
      title={t("tabs.diary")}
      actions={
        <AddButton
          testID="add-entry"
          label={t("diary.write")}
          onPress={() => navigation.navigate("DiaryEditor", {})}
        />
      }
    >
      <Input
        testID="diary-search"
        label={t("diary.search")}
        placeholder={t("diary.search")}
        value={query}
        onChange={(typed) => dispatch(diarySearched(typed))}
        inputMode="search"
        autoCorrect={false}
        style={[inputBox(colors), styles.search]}
      />
      <FlatList
        ref={list}
        data={foundEntries}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <>
            {foundDrafts.map((draft) => (
              <DraftRow key={draft.date} draft={draft} />
            ))}
          </>
        }
        ListEmptyComponent={nothing}
      />
    </Screen>
  );
};

export default Diary;

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 4 },
});
