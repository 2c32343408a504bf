import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {RootNavigator} from '@navigation/RootNavigator';
import {ConfirmationProvider} from '@providers/ConfirmationProvider';
import {LanguageProvider} from '@providers/LanguageProvider';
import {ServicesProvider} from '@providers/ServicesProvider';
import {ThemeProvider} from '@providers/ThemeProvider';
import {ToastProvider} from '@providers/ToastProvider';
import {getStartedStore} from '@redux/startedStore';

/** @param {{services: import('./src/services').Services}} props */
export default function App({services}) {
  const store = getStartedStore(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesProvider value={services}>
        <StoreProvider store={store}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <LanguageProvider>
                <ThemeProvider>
                  <ToastProvider>
                    <ConfirmationProvider>
                      <RootNavigator />
                    </ConfirmationProvider>
                  </ToastProvider>
                </ThemeProvider>
              </LanguageProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
