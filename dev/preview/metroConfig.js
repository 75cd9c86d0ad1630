// The phone's Metro configuration, with the renderer mapped to react-native-web and nothing else replaced.
import {availableParallelism} from 'node:os';
import {fileURLToPath} from 'node:url';
import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url)).replace(
  /[\\/]$/,
  '',
);

const WEB_RENDERER_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

const resolveForBrowser = (context, moduleName, platform) =>
  context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
    },
    WEB_RENDERER_MODULES[moduleName] ?? moduleName,
    platform,
  );

export const metroConfig = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  maxWorkers: availableParallelism(),
  watchFolders: [PROJECT_ROOT],
  reporter: {update() {}},
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    useWatchman: false,
    // Native sources hold no JavaScript to bundle, and watching them is slow.
    blockList: [
      /[\\/](android|ios|apple|windows|ReactAndroid|ReactCommon|\.git)[\\/]/,
    ],
    resolveRequest: resolveForBrowser,
  },
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
});
