import '@device/polyfills';
import {AppRegistry} from 'react-native';
import {createDeviceServices} from '@device/createDeviceServices';
import App from './App';
import {name as appName} from './app.json';

const services = createDeviceServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
