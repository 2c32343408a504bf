import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSyncOverviewQuery} from '@redux/outbox';
import {FirstSyncScreen} from '@screens/auth/FirstSyncScreen';
import {ForgotPasswordScreen} from '@screens/auth/ForgotPasswordScreen';
import {PasswordCodeScreen} from '@screens/auth/PasswordCodeScreen';
import {AUTH_ROUTES} from '@screens/auth/routes';
import {SignInScreen} from '@screens/auth/SignInScreen';
import {AttentionScreen} from '@screens/home/AttentionScreen';
import {PhotoViewerScreen} from '@screens/media/PhotoViewerScreen';
import {SyncScreen} from '@screens/sync/SyncScreen';
import {mergeFromFeatures} from './features';
import {ROUTES} from './routes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator();

const PASSWORD_RESET_SCREENS = {
  [AUTH_ROUTES.forgotPassword]: ForgotPasswordScreen,
  [AUTH_ROUTES.passwordCode]: PasswordCodeScreen,
};

const SIGNED_OUT_SCREENS = {
  [ROUTES.signIn]: SignInScreen,
  ...PASSWORD_RESET_SCREENS,
};

const FIRST_SYNC_SCREENS = {[ROUTES.firstSync]: FirstSyncScreen};

const SIGNED_IN_SCREENS = {
  [ROUTES.tabs]: Tabs,
  [ROUTES.attention]: AttentionScreen,
  [ROUTES.sync]: SyncScreen,
  [ROUTES.photoViewer]: PhotoViewerScreen,
  [ROUTES.reauthenticate]: SignInScreen,
  ...PASSWORD_RESET_SCREENS,
  ...mergeFromFeatures('screens'),
};

function ScreenStack({screens}) {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

export function SignedOutStack() {
  return <ScreenStack screens={SIGNED_OUT_SCREENS} />;
}

export function SignedInStack() {
  const {hasSynced} = useSyncOverviewQuery(undefined, {
    selectFromResult: ({data}) => ({
      hasSynced: data && data.lastSyncedAt !== null,
    }),
  });
  if (hasSynced === undefined) {
    return null;
  }
  return (
    <ScreenStack screens={hasSynced ? SIGNED_IN_SCREENS : FIRST_SYNC_SCREENS} />
  );
}
