import {AppRegistry} from 'react-native';
import App from '../../src/App';
import {device} from './device';

/** Mounts the app with the browser's stand-ins for the phone. */
export function renderApp(api) {
  AppRegistry.registerComponent('Yolkasa', () => () => (
    <App device={device} api={api} />
  ));
  AppRegistry.runApplication('Yolkasa', {
    rootTag: document.getElementById('root'),
  });
}
