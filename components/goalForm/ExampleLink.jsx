import { useNavigation } from "@react-navigation/native";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import { useExamples } from "../goals/useExamples";
import { useDialog, useLocale } from "../providers/contexts";
import LinkRow from "../ui/LinkRow";

/**
 * Replaces the form with one that is filled in from an example. A form with unsaved changes asks
 * first. The new form keeps the `year` if the user has chosen it (`ownYear`).
 */
const ExampleLink = ({ year, ownYear }) => {
  const navigation = useNavigation();
  const ask = useDialog();
  const { t } = useLocale();
  const examplesFor = useExamples();
  const title = t("examples.choose");

  const choose = async () => {
    const options = Object.entries(examplesFor(year)).map(
      ([value, example]) => ({
        value,
        label: example.title,
      }),
    );
    const chosen = await ask(ChoiceDialog, { title, options });
    if (chosen)
      navigation.replace("GoalForm", { example: chosen.value, year: ownYear });
  };

  return (
    <LinkRow
      testID="choose-example"
      icon="sparkles-outline"
      title={title}
      isAction
      onPress={choose}
    />
  );
};

export default ExampleLink;
