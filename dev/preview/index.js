// The preview's entry point against the real server.
import {createApiClient} from '~services/apiClient';
import {renderApp} from './renderApp';

renderApp(createApiClient({}));
