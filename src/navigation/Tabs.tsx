import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { TabParamList } from '@src/hooks/routes';
import { usePalette } from '@src/hooks/usePalette';
import { BudgetScreen } from '@src/screens/budget/BudgetScreen';
import { CounterScreen } from '@src/screens/counter/CounterScreen';
import { EuropeScreen } from '@src/screens/europe/EuropeScreen';
import { MoreScreen } from '@src/screens/more/MoreScreen';
import { RatesScreen } from '@src/screens/rates/RatesScreen';
import { TabBar } from './TabBar';
import type { TabRequest } from './useTabRequest';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export const Tabs = ({
  tabRequest,
}: {
  tabRequest: TabRequest | null;
}): ReactElement => {
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef<TabParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && tabRequest !== null) {
      navigationRef.navigate(tabRequest.tabName);
    }
  }, [isReady, tabRequest, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} onReady={() => setIsReady(true)}>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          sceneStyle: { backgroundColor: palette.background },
        }}
      >
        <Tab.Screen name="counter" component={CounterScreen} />
        <Tab.Screen name="budget" component={BudgetScreen} />
        <Tab.Screen name="rates" component={RatesScreen} />
        <Tab.Screen name="europe" component={EuropeScreen} />
        <Tab.Screen name="more" component={MoreScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
};
