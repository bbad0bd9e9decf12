// Starts the development API, then Expo. When either stops, so does the other.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../server/dev/demoAccounts.js';

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));
const children = [];

function stopChildren() {
  children.filter((child) => !child.killed).forEach((child) => child.kill('SIGTERM'));
}

function startChild(modulePath, parameters, environment) {
  const child = fork(modulePath, parameters, { env: { ...process.env, ...environment } });
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode;
    stopChildren();
  });
  return child;
}

function printInstructions(apiPort) {
  const logins = Object.values(DEMO_ACCOUNTS).map(
    ({ email, description }) => `  ${email.padEnd(22)}${description}`,
  );
  console.log(`
The API is listening on port ${apiPort}.

Phone:    join this computer's network and scan the QR code below with Expo Go.
Browser:  press w, or open the address that Expo prints (http://localhost:8081 by default).

Demo logins, all with the password ${DEMO_PASSWORD}:
${logins.join('\n')}
`);
}

if (!existsSync(resolvePath('../server/node_modules'))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

const server = startChild(resolvePath('../server/dev/index.js'), []);
const [message] = await Promise.race([once(server, 'message'), once(server, 'exit')]);

if (message?.port) {
  printInstructions(message.port);
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  // Offline mode skips Expo's account and version requests, so Expo also starts without internet.
  startChild(expoCliPath, ['start', resolvePath('.'), ...process.argv.slice(2)], {
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_PORT: String(message.port),
  });
}
