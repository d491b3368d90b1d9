import Icon from "./Icon";
import Row from "./Row";

/** Stands for rows that are folded away, and shows or hides them. */
const FoldRow = ({ isOpen, ...row }) => (
  <Row
    aria-expanded={isOpen}
    isOnce
    titleKind="body"
    titleTone="muted"
    trailing={
      <Icon
        name={isOpen ? "chevron-up" : "chevron-down"}
        size={18}
        tone="muted"
      />
    }
    {...row}
  />
);

export default FoldRow;
