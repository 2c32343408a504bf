import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useTheme} from '@providers/ThemeProvider';
import {selectSession} from '@redux/sessionSlice';
import {StartupErrorScreen} from '@screens/auth/StartupErrorScreen';
import {SignedInStack, SignedOutStack} from './stacks';

export function RootNavigator() {
  const {colors} = useTheme();
  const {startupStatus, user} = useSelector(selectSession);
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
    <NavigationContainer key={user?.id} theme={theme}>
      {user ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
