import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));

/** With no `CHROMIUM` setting and none on the PATH, Playwright uses its own download. */
export const chromiumLaunch = {
  executablePath: process.env.CHROMIUM ?? onPath.find(existsSync),
  // The map needs WebGL, which a machine without a GPU has only in software.
  args: ['--enable-unsafe-swiftshader'],
};
