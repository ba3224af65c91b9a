// Starts the dev server and Expo on loopback, or with --lan on the local network.
import concurrently from 'concurrently';

const isLan = process.argv.includes('--lan');
const apiPort = process.env.DEV_API_PORT ?? '8080';
const appPort = process.env.DEV_APP_PORT ?? '8081';

console.log(`\nOpen Perfora in a browser at http://localhost:${appPort}\n`);

const { result } = concurrently(
  [
    {
      command: 'cargo run --quiet --example dev',
      cwd: 'server',
      env: { BIND_ADDRESS: `${isLan ? '0.0.0.0' : '127.0.0.1'}:${apiPort}` },
    },
    {
      command: `expo start dev --host ${isLan ? 'lan' : 'localhost'} --port ${appPort}`,
      cwd: 'mobile',
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_PORT: apiPort },
    },
  ],
  // Raw output keeps Expo's QR code and keyboard shortcuts.
  { raw: true, killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
