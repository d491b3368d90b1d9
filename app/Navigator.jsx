import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo } from "react";
import { useLocale, useTheme } from "../components/providers/contexts";
import Loading from "../components/ui/Loading";
import { deferred, loadDeferred } from "./deferred";
import TabNavigator from "./tabs/TabNavigator";

const Stack = createNativeStackNavigator();

const SCREENS = [
  "GoalDetail",
  "GoalForm",
  "CheckInHistory",
  "CompletedGoals",
  "DayDetail",
  "MilestoneForm",
  "DiaryEditor",
].map((name) => ({ name, component: deferred(name, <Loading />) }));

// A screen is known by its parameters, so a double tap opens it once.
const getId = ({ params }) => JSON.stringify(params ?? {});

const Navigator = () => {
  const colors = useTheme();
  const { rtl } = useLocale();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors.scheme === "dark",
      colors: {
        ...DefaultTheme.colors,
        primary: colors.primary,
        background: colors.ground,
        card: colors.ground,
        text: colors.text,
      },
    }),
    [colors],
  );

  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(loadDeferred));
    return () => cancelAnimationFrame(frame);
  }, []);

  return (
    <NavigationContainer
      theme={theme}
      direction={rtl ? "rtl" : "ltr"}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {SCREENS.map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
