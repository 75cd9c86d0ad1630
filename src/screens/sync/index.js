import SyncScreen from './SyncScreen';

export default {Sync: SyncScreen};
