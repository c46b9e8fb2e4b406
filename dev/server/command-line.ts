export function backendPort(): number {
  return portSetting('PORT', 4000);
}

export function appPort(): number {
  return portSetting('APP_PORT', 8081);
}

/** Runs a command, and ends a failure with its message in place of a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

function portSetting(name: string, usualPort: number): number {
  const environment = process.env;
  const port = Number(environment[name] || usualPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${name} must be a port number from 1 to 65535.`);
  }
  return port;
}
