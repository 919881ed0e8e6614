import type { ConcurrentlyCommandInput } from 'concurrently';
import { isApertiumInstalled, startApertium } from '../engines/apertium';
import { isPocketSphinxInstalled, startPocketSphinx } from '../engines/pocketSphinx';
import { databaseUrl, redisUrl, resolveProjectPath, serverBinaryPath } from '../harness';
import { ports, urls } from './urls';

function formatViteCommand(directory: string, port: number): string {
  return `vite ${directory} --host 127.0.0.1 --port ${port} --strictPort --logLevel warn`;
}

/** Starts the engines that are installed, and returns the commands of the other processes. */
export async function createCommands(): Promise<ConcurrentlyCommandInput[]> {
  const serverEnvironment = {
    LISTEN_ADDRESS: `127.0.0.1:${ports.server}`,
    PUBLIC_URL: urls.web,
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    SECRET_KEY: 'development-only-secret-key-of-32-bytes',
    MEDIA_DIRECTORY: resolveProjectPath('dev/.data/media'),
    SMTP_URL: urls.smtp,
    MAIL_FROM: 'versicle@example.com',
    ...(isApertiumInstalled && (await startApertium()).serverEnvironment),
    ...(isPocketSphinxInstalled && (await startPocketSphinx()).serverEnvironment),
    ...process.env,
  };
  return [
    { name: 'server', command: `"${serverBinaryPath}"`, env: serverEnvironment },
    { name: 'web', command: formatViteCommand('web', ports.web), env: { SERVER_URL: urls.server } },
    {
      name: 'phone',
      command: formatViteCommand('dev/phone', ports.phonePreview),
      env: { VITE_SERVER_URL: urls.server },
    },
    {
      name: 'tv',
      command: formatViteCommand('dev/tv', ports.tvPreview),
      env: { VITE_SERVER_URL: urls.server },
    },
    {
      name: 'metro',
      command: `react-native start --host 127.0.0.1 --port ${ports.metro} --no-interactive`,
      cwd: resolveProjectPath('mobile'),
    },
    { name: 'mail', command: 'tsx dev/runner/printMail.ts' },
  ];
}
