import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {HomeScreen} from '@screens/home/HomeScreen';
import {MoreScreen} from '@screens/home/MoreScreen';
import {listFromFeatures} from './features';
import {TAB_ROUTES} from './routes';
import {TabBar} from './TabBar';
import {useNotificationRouting} from './useNotificationRouting';

const Tab = createBottomTabNavigator();

/** @type {import('./features').Tab[]} */
const TABS = [
  {
    route: TAB_ROUTES.home,
    labelKey: 'home.title',
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
    Component: HomeScreen,
  },
  ...listFromFeatures('tab'),
  {
    route: TAB_ROUTES.more,
    labelKey: 'more.title',
    icon: 'menu',
    activeIcon: 'menu',
    Component: MoreScreen,
  },
];

const BACKGROUND_TASKS = listFromFeatures('backgroundTasks');

/** The root of the signed-in stack. It stays mounted, so it also hosts the background tasks. */
export function Tabs() {
  useNotificationRouting();
  return (
    <>
      <Tab.Navigator
        screenOptions={{headerShown: false}}
        tabBar={props => <TabBar tabs={TABS} {...props} />}>
        {TABS.map(({route, Component}) => (
          <Tab.Screen key={route} name={route} component={Component} />
        ))}
      </Tab.Navigator>
      {BACKGROUND_TASKS.map((Task, index) => (
        <Task key={index} />
      ))}
    </>
  );
}
