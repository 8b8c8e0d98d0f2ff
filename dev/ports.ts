export function readPort(variableName: string, defaultPort: number): number {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be a port number, got "${process.env[variableName]}".`);
  }
  return port;
}

export const ports = {
  preview: readPort('PREVIEW_PORT', 5173),
  api: readPort('API_PORT', 8000),
  smtp: readPort('SMTP_PORT', 1025),
  metro: readPort('METRO_PORT', 8081),
};
