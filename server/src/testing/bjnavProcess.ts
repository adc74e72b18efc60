import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { entryScript } from '../paths';

export interface Outcome {
  /** Null when a signal ended it. */
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface BjnavProcess {
  pid: number;
  ended: Promise<Outcome>;
  /** Resolves once standard error matches, and rejects if the process ends first. */
  says(pattern: RegExp): Promise<RegExpExecArray>;
  /** Signals the process and its children, and waits for their end. */
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

/** Starts the built command. It inherits no settings, so it can never reach a real database or mail server. */
export function startBjnav(args: string[], env: NodeJS.ProcessEnv = {}): BjnavProcess {
  const child = spawn(process.execPath, [entryScript('bjnav'), ...args], { env, detached: true });
  const { pid } = child;
  if (!pid) throw new Error('bjnav did not start.');
  const printed = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text: string) => (printed[name] += text));
  }
  const signal = (name: NodeJS.Signals): void => {
    if (child.exitCode === null && child.signalCode === null) process.kill(-pid, name);
  };
  const kill = (): void => signal('SIGKILL');
  process.on('exit', kill);
  const ended = once(child, 'close').then(([status]): Outcome => {
    process.off('exit', kill);
    return { status, ...printed };
  });

  return {
    pid,
    ended,
    says: (pattern) =>
      new Promise((resolve, reject) => {
        const look = (): void => {
          const match = pattern.exec(printed.stderr);
          if (match) resolve(match);
        };
        look();
        child.stderr.on('data', look);
        void ended.then(() => reject(new Error(`bjnav ended before it said ${pattern}:\n${printed.stderr}`)));
      }),
    stop(name = 'SIGTERM') {
      signal(name);
      return ended;
    },
  };
}

export const runBjnav = (args: string[], env?: NodeJS.ProcessEnv): Promise<Outcome> => startBjnav(args, env).ended;

export interface ServingProcess extends BjnavProcess {
  url: string;
}

/** Runs `bjnav serve` on a free port of loopback, until it is ready. */
export async function serveBjnav(args: string[], env?: NodeJS.ProcessEnv): Promise<ServingProcess> {
  const server = startBjnav(['serve', '--port', '0', ...args], env);
  const [, url] = await server.says(/ready at (\S+)\n/);
  return { ...server, url };
}
