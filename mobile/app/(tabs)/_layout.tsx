import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/ui/Icon';
import { WalkInProgress } from '../../components/walk/WalkInProgress';
import { palette, textStyles } from '../../lib/theme';

const BAR_HEIGHT = 58;
const TABS = [
  { name: 'index', label: 'discover', icon: 'compass' },
  { name: 'favorites', label: 'favorites', icon: 'heart' },
  { name: 'profile', label: 'profile', icon: 'person' },
] as const;

export default function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={(bar) => (
        <>
          <WalkInProgress />
          <BottomTabBar {...bar} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.action,
        tabBarInactiveTintColor: palette.muted,
      }}
    >
      {TABS.map(({ name, label, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${label}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? 'action' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: palette.canvas },
  bar: { backgroundColor: palette.surface, borderTopColor: palette.line },
  label: { ...textStyles.overline, fontSize: 10 },
});
