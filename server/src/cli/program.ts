import { Command, InvalidArgumentError, Option } from 'commander';
import { description, version } from '../../../package.json';

// Each command loads its code when it runs, so that the short ones do not wait for the server's libraries.

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('Use a number up to 65535.');
  return Number(text);
}

const collect = (value: string, earlier: string[] = []): string[] => [...earlier, value];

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

const route = program
  .command('route')
  .description('plan a trip and check it against the rules')
  .argument('<from>', 'a place name or lat,lng')
  .argument('<to>', 'a place name or lat,lng')
  .option('--plate <plate>', 'the vehicle, such as 冀A12345')
  .option('--permit <type>', 'a permit held: withinSixRing or sixRing, or TYPE:FROM:TO (repeatable)', collect)
  .option('--energy <type>', 'fuel, electric or hybrid, where the plate does not say')
  .option('--truck', 'the vehicle is a truck')
  .option('--at <time>', 'departure in Beijing time: 08:30, "tomorrow 08:30" or "2027-01-06 08:30" (default: now)')
  .addOption(new Option('--lang <language>', "(default: the terminal's, and zh with --json)").choices(['zh', 'en']))
  .option('--json', 'print the reply of GET /route');
withMap(withDatabase(route)).action(async (from, to, options) =>
  (await import('./route/command')).planRoute(from, to, options),
);

program
  .command('replay')
  .description("run a recorded drive through the app's guidance")
  .argument('<trace>', 'a GPX file, or CSV with t,lat,lng and optionally accuracy,speed,heading')
  .requiredOption('--route <file>', 'a route as JSON')
  .option('--json', 'print one event a line')
  .action(async (traceFile, { route: routeFile, json }) =>
    (await import('../replay/command')).runReplay({ routeFile, traceFile, json }),
  );

withMap(withData(program.command('tiles')))
  .description('render the tile bundle for phone builds')
  .option('--out <dir>', 'the folder to write', 'app/tile-bundle')
  .action(async (options) => (await import('./tiles')).renderTiles(options));

const importCommand = program.command('import').description('update restriction data, all or nothing');

withDatabase(importCommand.command('points'))
  .description('add or update points from CSV or GeoJSON')
  .argument('<file>')
  .option('--datum <name>', "the file's coordinates: WGS-84, GCJ-02 (Amap, Tencent) or BD-09 (Baidu)", 'WGS-84')
  .option('--encoding <name>', "the file's text encoding, such as gbk", 'utf-8')
  .option('--replace', 'also remove the imported points that are not in this file')
  .action(async (file, options) => (await import('./importData')).importPoints(file, options));

withDatabase(importCommand.command('rules'))
  .description('replace the zones, rules, tail rotation and holidays from JSON')
  .argument('<file>')
  .action(async (file, options) => (await import('./importData')).importRules(file, options));

withDatabase(program.command('feedback'))
  .description("list drivers' feedback")
  .option('--json', 'print JSON')
  .action(async (options) => (await import('./moderate')).showFeedback(options));

const comments = withDatabase(program.command('comments'))
  .description("list drivers' comments, or remove one")
  .option('--point <id>', 'only those on this point')
  .option('--json', 'print JSON')
  .action(async (options) => (await import('./moderate')).showComments(options));

comments
  .command('remove')
  .configureHelp({ showGlobalOptions: true })
  .description('remove a comment')
  .argument('<id>')
  .action(async (id) => (await import('./moderate')).takeDownComment(id, comments.opts()));
