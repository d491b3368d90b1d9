import { useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useRevealInput } from "./useRevealInput";
import { useLocale } from "../providers/contexts";
import IconButton from "../ui/IconButton";
import { layout } from "../ui/layout";
import PillButton from "../ui/PillButton";
import Screen from "../ui/Screen";

/** `form` comes from `useForm`. Fields that can be wrong go first: a refused Save scrolls up to them. */
const FormScreen = ({ title, form, onDelete, children }) => {
  const { t } = useLocale();
  const scroller = useRevealInput();

  useEffect(() => {
    if (form.attempts) scroller.current.scrollTo({ y: 0, animated: false });
  }, [form.attempts, scroller]);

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
          onPress={form.submit}
          style={layout.fill}
        />
      }
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.page, styles.fields]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
};

export default FormScreen;

const styles = StyleSheet.create({ fields: { gap: 18, paddingTop: 4 } });
