// A thread of importMap. It runs one stage once, and ends.
import { parentPort, workerData } from 'node:worker_threads';
import { SIDE_STAGES, type SideStages } from '@bjnav/atlas/import/sideStages';

const stage = SIDE_STAGES[workerData as keyof SideStages] as (...inputs: unknown[]) => Promise<unknown>;

parentPort?.once('message', async (inputs: unknown[]) => parentPort?.postMessage(await stage(...inputs)));
