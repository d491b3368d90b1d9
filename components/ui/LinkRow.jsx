import Icon from "./Icon";
import Row from "./Row";

/** A menu row: an icon, a title and a chevron. */
const LinkRow = ({ icon, ...row }) => (
  <Row
    titleKind="body"
    leading={<Icon name={icon} />}
    trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
    {...row}
  />
);

export default LinkRow;
