// The phone's entry point: hands the real device adapters and API client to the app.
import {AppRegistry} from 'react-native';
import {API_URL} from '~native/buildSettings';
import {device} from '~native/device';
import {createApiClient} from '~services/apiClient';
import {name as appName} from './app.json';
import App from './src/App';

const api = createApiClient({baseURL: API_URL});

AppRegistry.registerComponent(appName, () => () => (
  <App device={device} api={api} />
));
