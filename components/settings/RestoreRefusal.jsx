import { useLocale } from "../providers/contexts";
import { layout } from "../ui/layout";
import Notice from "../ui/Notice";

/** Says why a file cannot be restored. A record at fault is named as in "check-in 14, “Run”, Jun 1, 2027". */
const RestoreRefusal = ({ refusal: { reason, values } }) => {
  const { t, format, explain, listOf } = useLocale();
  const { list, number, title, day, field } = values;

  const names = [];
  if (list) names.push(t(`numbered.${list}`, { number }));
  if (title) names.push(t("restore.quoted", { title }));
  if (day) names.push(format.day(day, "medium"));

  const lines = [
    t("restore.invalid"),
    explain({ reason, values: list ? { where: listOf(names) } : values }),
  ];
  if (field) lines.push(t("restore.field", { where: field }));

  return (
    <Notice isError testID="restore-error" style={layout.fill}>
      {lines.join("\n")}
    </Notice>
  );
};

export default RestoreRefusal;
