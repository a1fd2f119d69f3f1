import which from 'which';

export function findChromium(): string {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, {nothrow: true});
  if (executablePath === null) {
    console.error(
      `"${command}" was not found. Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
    );
    process.exit(1);
  }
  return executablePath;
}
