import { spawnSync } from 'node:child_process';

/** `ktlintCommand` is a shell command. ktlint parses the files and does not resolve types. */
export function checkKotlinSyntax(
  ktlintCommand: string,
  directory = 'android/app/src',
): string[] {
  const { status, stdout, stderr } = spawnSync(
    `${ktlintCommand} --log-level=error`,
    {
      cwd: directory,
      encoding: 'utf8',
      shell: true,
    },
  );
  return status === 0
    ? []
    : [`ktlint exited with status ${status}:\n${stdout || stderr}`];
}
