import { backendPort } from './ports';
import { runCommand } from './run-command';
import { signInByName } from './sign-in-by-name';

runCommand(async () => {
  const name = process.argv.slice(2).join(' ').trim();
  if (!name) throw new Error('Usage: npm run -s dev:token -- NAME');

  const apiUrl = `http://127.0.0.1:${backendPort()}`;
  await fetch(`${apiUrl}/health`).catch(() => {
    throw new Error(`No backend answers at ${apiUrl}. Start one with: npm run dev:backend`);
  });
  const { session } = await signInByName(apiUrl, name);
  console.log(session.accessToken);
});
