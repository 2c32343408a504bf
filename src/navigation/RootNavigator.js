import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectSession} from '@redux/sessionSlice';
import {StartupErrorScreen} from '@screens/auth/StartupErrorScreen';
import {ErrorBoundary} from '@screens/recovery/ErrorBoundary';
import {SignedInStack, SignedOutStack} from './stacks';

export function RootNavigator() {
  const {colors} = useTheme();
  const {startupStatus, user} = useSelector(selectSession);
  const {hideLaunchScreen} = useServices();

  useEffect(() => {
    if (startupStatus !== 'starting') {
      hideLaunchScreen();
    }
  }, [hideLaunchScreen, startupStatus]);

  if (startupStatus === 'starting') {
    return null;
  }
  if (startupStatus === 'failed') {
    return <StartupErrorScreen />;
  }
  const theme = {
    ...DefaultTheme,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <ErrorBoundary key={user?.id}>
      <NavigationContainer theme={theme}>
        {user ? <SignedInStack /> : <SignedOutStack />}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
