import { FlatList } from "react-native";
import { useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import PillButton from "../ui/PillButton";
import Row from "../ui/Row";
import Dialog from "./Dialog";

/** Answers with the chosen option, { value, label, detail }. */
const ChoiceDialog = ({ title, options, value, onClose }) => {
  const { t } = useLocale();
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      buttons={
        <PillButton
          look="soft"
          label={t("common.cancel")}
          onPress={() => onClose()}
        />
      }
    >
      <FlatList
        testID="choices"
        role="radiogroup"
        aria-label={title}
        data={options}
        initialNumToRender={16}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <Row
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            titleKind="body"
            detail={item.detail}
            trailing={
              item.value === value && (
                <Icon name="checkmark" size={20} tone="primary" />
              )
            }
            onPress={() => onClose(item)}
          />
        )}
      />
    </Dialog>
  );
};

export default ChoiceDialog;
