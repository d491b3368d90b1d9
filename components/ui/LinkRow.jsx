import Icon from "./Icon";
import Row from "./Row";

/**
 * A menu row: an icon, a title and a chevron. A row that `isAction` is green and has no chevron.
 */
const LinkRow = ({ icon, isAction, ...row }) => {
  const tone = isAction ? "primary" : "text";
  return (
    <Row
      titleKind="body"
      titleTone={tone}
      leading={<Icon name={icon} size={20} tone={tone} />}
      trailing={
        !isAction && <Icon name="chevron-forward" size={18} tone="muted" />
      }
      {...row}
    />
  );
};

export default LinkRow;
