import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import MoodTile from "../../components/diary/MoodTile";
import { useDiary } from "../../components/diary/useDiary";
import Input from "../../components/forms/Input";
import { inputBox } from "../../components/forms/inputStyle";
import { useLocale, useTheme } from "../../components/providers/contexts";
import AddButton from "../../components/ui/AddButton";
import EmptyState from "../../components/ui/EmptyState";
import { layout } from "../../components/ui/layout";
import LinkRow from "../../components/ui/LinkRow";
import Loading from "../../components/ui/Loading";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import { GUTTER } from "../../constants/theme";
import { selectDrafts, selectEntries } from "../../redux/selectors/diary";
import { diarySearched } from "../../redux/slices/view";
import { firstLine } from "../../rules/diary";
import { searchEntries } from "../../rules/search";

const ENTRIES_PER_STEP = 150;

/** An entry's first search is the slow one, so a long diary joins in step by step, between keys. */
const useSearch = (entries, query) => {
  const [reach, setReach] = useState(ENTRIES_PER_STEP);
  const isSearching = !entries || (query !== "" && reach < entries.length);
  useEffect(() => {
    if (!entries || !isSearching) return undefined;
    const timer = setTimeout(() => setReach(reach + ENTRIES_PER_STEP));
    return () => clearTimeout(timer);
  }, [entries, isSearching, reach]);
  const reached = isSearching ? (entries?.slice(0, reach) ?? []) : entries;
  return { found: searchEntries(reached, query), isSearching };
};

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
  const { t, say } = useLocale();
  const diary = useDiary();
  const drafts = useSelector(selectDrafts);
  const query = useSelector((state) => state.view.query);
  const { found, isSearching } = useSearch(useSelector(selectEntries), query);

  const nothing = diary?.length ? (
    <EmptyState icon="search-outline" title={t("diary.noMatches")} />
  ) : (
    <EmptyState
      icon="book-outline"
      title={t("diary.empty")}
      hint={t("diary.emptyHint")}
    />
  );

  return (
    <Screen isTab title={t("tabs.diary")}>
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
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.pageWithAddButton}
        ListHeaderComponent={
          <>
            {drafts?.map(({ id, date }) => (
              <LinkRow
                key={id}
                testID="draft-row"
                icon="create-outline"
                title={say("diary.draft", { day: date })}
                onPress={() => navigation.navigate("DiaryEditor", { date })}
              />
            ))}
          </>
        }
        ListEmptyComponent={isSearching ? <Loading /> : nothing}
      />
      <AddButton
        testID="add-entry"
        label={t("diary.write")}
        onPress={() => navigation.navigate("DiaryEditor", {})}
      />
    </Screen>
  );
};

export default Diary;

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 4 },
});
