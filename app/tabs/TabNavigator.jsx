import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale, useTheme } from "../../components/providers/contexts";
import Icon from "../../components/ui/Icon";
import Loading from "../../components/ui/Loading";
import { TAB_BAR_HEIGHT } from "../../constants/theme";
import { deferred } from "../deferred";
import Goals from "./Goals";

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: "goals", icon: "flag-outline", component: Goals },
  {
    name: "calendar",
    icon: "calendar-outline",
    component: deferred("Calendar", <Loading />),
  },
  {
    name: "diary",
    icon: "book-outline",
    component: deferred("Diary", <Loading />),
  },
  {
    name: "settings",
    icon: "settings-outline",
    component: deferred("Settings", <Loading />),
  },
];

const TabNavigator = () => {
  const colors = useTheme();
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.text,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
        tabBarLabelStyle: styles.label,
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ color, focused }) => (
              <Icon
                name={focused ? icon.replace("-outline", "") : icon}
                color={color}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default TabNavigator;

const styles = StyleSheet.create({
  bar: { borderTopWidth: 0, elevation: 0, paddingTop: 2 },
  label: {
    fontSize: 12,
    lineHeight: 18,
    fontWeight: "700",
    marginHorizontal: -5,
  },
});
