import { Command, InvalidArgumentError, Option } from 'commander';
import { description, version } from '../../../package.json';

// Each command loads its code when it runs, so that the short ones do not wait for the server's libraries.

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('Use a number up to 65535.');
  return Number(text);
}

const withData = (command: Command): Command => command.option('--data <dir>', 'the folder for all state', 'data');

const withDatabase = (command: Command): Command => withData(command).option('--demo', "use the demo's database");

const withMap = (command: Command): Command =>
  command
    .option('--osm <file>', 'build the map from this OpenStreetMap extract (.osm.pbf)')
    .option('--download', "build the map from today's extract of Beijing")
    .option('--fallback-osm <file>', 'with no map built yet, use this extract in place of the sample if it exists');

export const program = new Command('bjnav').description(description).version(version).showHelpAfterError();

withMap(withData(program.command('serve')))
  .description('serve the API and the web app')
  .option('--port <number>', 'the port to listen on', readPort, 8787)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .option('--demo', 'add a simulated permit authority and sample points, in a database of their own')
  .action(async (options) => (await import('./serve')).serve(options));
