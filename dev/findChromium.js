import which from 'which';

// The headless shell comes first: it opens a page in half the CPU time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!path) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}
