import {NativeModules} from 'react-native';
import {getDevelopmentServerUrl} from './developmentServer';

test.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:8080',
  ],
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:8080'],
  ['file:///Feltvern.app/main.jsbundle', 'http://localhost:8080'],
])('a bundle from %s uses the server at %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL});

  expect(getDevelopmentServerUrl()).toBe(expectedUrl);
});
