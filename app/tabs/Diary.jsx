import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import EntryRow from "../../components/diary/EntryRow";
import Input from "../../components/forms/Input";
import { inputBox } from "../../components/forms/inputStyle";
import { useDiary } from "../../components/hooks/useDiary";
import { useLocale, useTheme } from "../../components/providers/contexts";
import AddButton from "../../components/ui/AddButton";
import EmptyState from "../../components/ui/EmptyState";
import { layout } from "../../components/ui/layout";
import Loading from "../../components/ui/Loading";
import Screen from "../../components/ui/Screen";
import { GUTTER } from "../../constants/theme";
import { selectMatchingEntries } from "../../redux/selectors/diary";

const renderEntry = ({ item }) => <EntryRow entry={item} />;

const Diary = ({ navigation }) => {
  const colors = useTheme();
  const { t } = useLocale();
  const diary = useDiary();
  const [query, setQuery] = useState("");
  const entries = useSelector((state) => selectMatchingEntries(state, query));

  return (
    <Screen isTab title={t("tabs.diary")}>
      <Input
        testID="diary-search"
        label={t("diary.search")}
        placeholder={t("diary.search")}
        value={query}
        onChange={setQuery}
        inputMode="search"
        autoCorrect={false}
        style={[inputBox(colors), styles.search]}
      />
      {diary ? (
        <FlatList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={renderEntry}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.pageWithAddButton}
          ListEmptyComponent={
            diary.length ? (
              <EmptyState icon="search-outline" title={t("diary.noMatches")} />
            ) : (
              <EmptyState
                icon="book-outline"
                title={t("diary.empty")}
                hint={t("diary.emptyHint")}
              />
            )
          }
        />
      ) : (
        <Loading />
      )}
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
