import { spawn, spawnSync, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const STOP_TIMEOUT_MS = 10_000;

export interface ServerProcess {
  child: ChildProcess;
  /** Resolves with the exit code, or null after a signal or a failed spawn. */
  exited: Promise<number | null>;
  /** Ends the process and every process left in its group. */
  stop: () => Promise<void>;
}

export function requireCommand(command: string, versionFlag: string, installHint: string): void {
  // The command is run rather than looked up: macOS has a `java` stub that fails without a JDK.
  if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) {
    throw new Error(`"${command} ${versionFlag}" failed. ${installHint}`);
  }
}

/** Sends SIGKILL to pid, or to a process group when pid is negative, if it still exists. */
export function killProcess(pid: number): void {
  try {
    process.kill(pid, 'SIGKILL');
  } catch {
    // process.kill throws when the process has already exited, which is the usual case.
  }
}

/** Waits until promise resolves or timeoutMs has passed. */
export async function waitUntilResolvedOrTimeout(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  await Promise.race([promise, setTimeout(timeoutMs, undefined, { ref: false })]);
}

/**
 * Spawns command in its own process group, so that Ctrl+C reaches only the launcher. The Firebase
 * CLI treats a second signal as a forced exit and leaves Java running.
 */
export function spawnServer(command: string, args: string[], options: SpawnOptions): ServerProcess {
  const child = spawn(command, args, { ...options, detached: true });
  const exited = new Promise<number | null>((resolve) => {
    child.on('exit', resolve);
    child.on('error', (error) => {
      console.error(error.message);
      resolve(null);
    });
  });

  async function stop(): Promise<void> {
    if (child.pid === undefined) {
      return;
    }
    child.kill('SIGTERM');
    await waitUntilResolvedOrTimeout(exited, STOP_TIMEOUT_MS);
    killProcess(-child.pid);
    await exited;
  }

  return { child, exited, stop };
}
