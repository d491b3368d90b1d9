import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useLocale, useTheme } from "../components/providers/contexts";
import AchievementForm from "./AchievementForm";
import AddSubGoals from "./AddSubGoals";
import CheckInHistory from "./CheckInHistory";
import CompletedGoals from "./CompletedGoals";
import DayDetail from "./DayDetail";
import DiaryEditor from "./DiaryEditor";
import GoalDetail from "./GoalDetail";
import GoalForm from "./GoalForm";
import TabNavigator from "./tabs/TabNavigator";
import TimeOffForm from "./TimeOffForm";

const Stack = createNativeStackNavigator();

// A module runs when it is first used (see babel.config.js), so a screen's code waits for its first visit.
const SCREENS = {
  GoalDetail: () => GoalDetail,
  GoalForm: () => GoalForm,
  TimeOffForm: () => TimeOffForm,
  AddSubGoals: () => AddSubGoals,
  CheckInHistory: () => CheckInHistory,
  CompletedGoals: () => CompletedGoals,
  DayDetail: () => DayDetail,
  AchievementForm: () => AchievementForm,
  DiaryEditor: () => DiaryEditor,
};

// A screen is known by its parameters, so a double tap opens it once.
const getId = ({ params }) => JSON.stringify(params ?? {});

const Navigator = () => {
  const colors = useTheme();
  const { rtl } = useLocale();
  const theme = {
    ...DefaultTheme,
    dark: colors.scheme === "dark",
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.ground,
      card: colors.ground,
      text: colors.text,
    },
  };

  return (
    <NavigationContainer
      theme={theme}
      direction={rtl ? "rtl" : "ltr"}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(SCREENS).map(([name, getComponent]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            getId={getId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
