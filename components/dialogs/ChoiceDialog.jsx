import { FlatList } from "react-native";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Dialog from "./Dialog";

/** Answers with the chosen option, { value, label, detail }. */
const ChoiceDialog = ({ title, options, value, onClose }) => {
  return (
    <Dialog title={title} onClose={onClose}>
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
