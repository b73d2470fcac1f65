import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type ServerProcess = ReturnType<typeof spawnServerProcess>;

/** Runs Node with `nodeArguments` on an ephemeral loopback port. */
export function spawnServerProcess(
  nodeArguments: string[],
  env: Record<string, string | undefined>,
) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...env, HOST: '127.0.0.1', PORT: '0' },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';

  const url = new Promise<string | null>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const match = /listening \w+ (http:\/\/[\d.]+:\d+)\D/.exec(output);
        if (match) resolve(match[1]!);
      });
    }
    void exitCode.then(() => resolve(null));
  });

  return {
    exitCode,
    getOutput: () => output,
    async waitForUrl() {
      const address = await url;
      if (!address) throw new Error(`The server exited before it listened:\n${output}`);
      return address;
    },
    /** Sends SIGTERM and resolves to the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
