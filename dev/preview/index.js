import * as disk from 'idb-keyval';
import {AppRegistry} from 'react-native';
import {TextScalingProvider} from '@providers/TextScalingProvider';
import App from '../../App';
import {createFakeServices} from '../fakes/createFakeServices';
import {createDeviceState} from '../fakes/deviceState';
import {DateTimePicker} from './components/DateTimePicker';
import {PdfViewer} from './components/PdfViewer';
import {QrScanner} from './components/QrScanner';
import {SignaturePad} from './components/SignaturePad';
import {pickers} from './pickers';
import {createTextScaling} from './textScaling';

const DEVICE_STATE_KEY = 'deviceState';

/** The control panel and the end-to-end tests reach the device through `window.previewDevice`. */
function restoreDevice() {
  const device = createDeviceState(
    JSON.parse(localStorage.getItem(DEVICE_STATE_KEY)),
  );
  device.subscribe('*', () => {
    const {sharedFiles, ...persistentState} = device.getState();
    localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(persistentState));
  });
  window.previewDevice = device;
  return device;
}

async function startPreview() {
  const device = restoreDevice();
  const [{apiUrl}, sqlJs] = await Promise.all([
    fetch('/settings.json').then(response => response.json()),
    window.initSqlJs({locateFile: fileName => `/sql.js/${fileName}`}),
  ]);
  const services = {
    ...createFakeServices({
      device,
      disk,
      sqlJs,
      apiUrl,
      fetch: request => fetch(request),
    }),
    getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
    pickers,
    components: {DateTimePicker, PdfViewer, QrScanner, SignaturePad},
  };
  const textScaling = createTextScaling(device);
  const PreviewApp = () => (
    <TextScalingProvider value={textScaling}>
      <App services={services} />
    </TextScalingProvider>
  );
  AppRegistry.registerComponent('preview', () => PreviewApp);
  AppRegistry.runApplication('preview', {
    rootTag: document.getElementById('root'),
  });
}

startPreview();
