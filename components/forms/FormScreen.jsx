import { StyleSheet } from "react-native";
import { useLocale } from "../providers/contexts";
import IconButton from "../ui/IconButton";
import { layout } from "../ui/layout";
import PillButton from "../ui/PillButton";
import Screen from "../ui/Screen";
import FieldList from "./FieldList";

/** A screen of fields, with Save pinned below them. `form` comes from `useForm`. */
const FormScreen = ({ title, form, onSave, onDelete, children }) => {
  const { t } = useLocale();

  return (
    <Screen
      title={title}
      actions={
        onDelete && (
          <IconButton
            testID="delete"
            icon="trash-outline"
            label={t("common.delete")}
            onPress={onDelete}
          />
        )
      }
      footer={
        <PillButton
          testID="save"
          label={t("common.save")}
          onPress={onSave ?? form.submit}
          style={layout.fill}
        />
      }
    >
      <FieldList
        attempts={form.attempts}
        contentContainerStyle={[layout.page, styles.fields]}
      >
        {children}
      </FieldList>
    </Screen>
  );
};

export default FormScreen;

const styles = StyleSheet.create({ fields: { gap: 18, paddingTop: 4 } });
