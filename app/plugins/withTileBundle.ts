import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { type ConfigPlugin, IOSConfig, withDangerousMod, withXcodeProject } from 'expo/config-plugins';

/** modules/tile-folder looks for this name. */
const FOLDER = 'tile-bundle';

function copyInto(parent: string, source: string): void {
  rmSync(join(parent, FOLDER), { recursive: true, force: true });
  cpSync(source, join(parent, FOLDER), { recursive: true });
}

const withAndroidTiles: ConfigPlugin<string> = (config, source) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      copyInto(join(mod.modRequest.platformProjectRoot, 'app/src/main/assets'), source);
      return mod;
    },
  ]);

const withIosTiles: ConfigPlugin<string> = (config, source) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectName = '' } = mod.modRequest;
    const project = mod.modResults;
    const filepath = `${projectName}/${FOLDER}`;
    copyInto(join(platformProjectRoot, projectName), source);
    if (!project.hasFile(filepath)) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({ filepath, groupName: projectName, project, isBuildFile: true });
    }
    // A folder reference keeps its subfolders in the app. Other resources are flattened.
    const reference = Object.assign(project.hasFile(filepath), { lastKnownFileType: 'folder' });
    delete reference.explicitFileType;
    delete reference.fileEncoding;
    return mod;
  });

/** Copies the folder that `bjnav tiles` wrote into both native projects. */
const withTileBundle: ConfigPlugin<{ folder?: string }> = (config, { folder }) =>
  folder ? withIosTiles(withAndroidTiles(config, folder), folder) : config;

export default withTileBundle;
