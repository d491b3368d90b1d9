import { useNavigation } from "@react-navigation/native";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import { useExamples } from "../goals/useExamples";
import { useDialog, useLocale } from "../providers/contexts";
import LinkRow from "../ui/LinkRow";

/**
 * Replaces the form with one that is filled in from an example. A form with unsaved changes asks
 * first.
 */
const ExampleLink = () => {
  const navigation = useNavigation();
  const ask = useDialog();
  const { t } = useLocale();
  const examples = useExamples();
  const title = t("examples.choose");

  const choose = async () => {
    const options = Object.entries(examples).map(([value, example]) => ({
      value,
      label: example.title,
    }));
    const chosen = await ask(ChoiceDialog, { title, options });
    if (chosen) navigation.replace("GoalForm", { example: chosen.value });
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
