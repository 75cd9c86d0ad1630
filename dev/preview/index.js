// The preview's entry point against the real server.
import axios from 'axios';
import {createApiClient} from '~services/apiClient';
import {addNetworkSwitches} from '../fake/adapters';
import {readConnectionSwitches} from './public/connectionSwitches';
import {renderApp} from './renderApp';

const adapter = addNetworkSwitches(
  axios.getAdapter('xhr'),
  readConnectionSwitches,
);

renderApp(createApiClient({adapter}));
