// `npm run bundle`: builds the Android and iOS release bundles with Metro and compiles them with hermesc.
import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';

const OUTPUT_DIRECTORY = 'output/bundles';
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;

const runCommand = (command, args) =>
  execFileSync(command, args, {stdio: 'inherit'});

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
  ]);
  runCommand(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`Compiled ${bundlePath}.hbc`);
}
