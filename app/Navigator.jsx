import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Fragment } from "react";
import { useLocale, useTheme } from "../components/providers/contexts";
import TabNavigator from "./tabs/TabNavigator";

const Stack = createNativeStackNavigator();

// Each screen is required at its first visit, so that its code does not run at start-up.
const SCREENS = {
  GoalDetail: () => require("./GoalDetail").default,
  GoalForm: () => require("./GoalForm").default,
  TimeOffForm: () => require("./TimeOffForm").default,
  AddSubGoals: () => require("./AddSubGoals").default,
  CheckInHistory: () => require("./CheckInHistory").default,
  CompletedGoals: () => require("./CompletedGoals").default,
  DayDetail: () => require("./DayDetail").default,
  AchievementForm: () => require("./AchievementForm").default,
  DiaryEditor: () => require("./DiaryEditor").default,
};

// Navigating to the screen that is already on top only changes its parameters, as when two rows are
// tapped at once. The key starts that screen afresh. Do not use `getId` for this: it reorders the
// stack, and react-native-screens then stops taking taps.
const keyedByParams = ({ route, children }) => (
  <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>
);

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
            layout={keyedByParams}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
