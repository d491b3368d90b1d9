import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale, useTheme } from "../../components/providers/contexts";
import { useReminderTap } from "../../components/reminder/useReminderTap";
import Icon from "../../components/ui/Icon";
import Tap from "../../components/ui/Tap";
import { TAB_BAR_HEIGHT } from "../../constants/theme";

const Tabs = createBottomTabNavigator();

// Each tab is required at its first visit, so that only the first one's code runs at start-up.
const TABS = [
  {
    name: "goals",
    icon: "flag-outline",
    getComponent: () => require("./Goals").default,
  },
  {
    name: "calendar",
    icon: "calendar-outline",
    getComponent: () => require("./Calendar").default,
  },
  {
    name: "diary",
    icon: "book-outline",
    getComponent: () => require("./Diary").default,
  },
  {
    name: "settings",
    icon: "settings-outline",
    getComponent: () => require("./Settings").default,
  },
];

const TabNavigator = () => {
  const colors = useTheme();
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  useReminderTap();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.text,
        tabBarButton: ({ href, hoverEffect, pressOpacity, ...tap }) => (
          <Tap {...tap} />
        ),
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
        tabBarLabelStyle: styles.label,
      }}
    >
      {TABS.map(({ name, icon, getComponent }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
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
