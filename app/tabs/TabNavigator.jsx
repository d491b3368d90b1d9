import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale, useTheme } from "../../components/providers/contexts";
import Icon from "../../components/ui/Icon";
import Tap from "../../components/ui/Tap";
import { TAB_BAR_HEIGHT } from "../../constants/theme";
import Calendar from "./Calendar";
import Diary from "./Diary";
import Goals from "./Goals";
import Settings from "./Settings";

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: "goals", icon: "flag-outline", getComponent: () => Goals },
  { name: "calendar", icon: "calendar-outline", getComponent: () => Calendar },
  { name: "diary", icon: "book-outline", getComponent: () => Diary },
  { name: "settings", icon: "settings-outline", getComponent: () => Settings },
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
