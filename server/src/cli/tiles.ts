import { readConfig, type StateOptions } from '../config';
import { chooseMap, type MapOptions } from '../map/chooseMap';
import { runTiles } from '../tiles/command';

export async function renderTiles(options: StateOptions & MapOptions & { out: string }): Promise<void> {
  const { memory } = await chooseMap(options, readConfig(options), console.error);
  await runTiles({ memory, outDir: options.out });
}
