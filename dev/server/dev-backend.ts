import closeWithGrace from 'close-with-grace';

import { SEASONED_RUNNER } from './logins';
import { runCommand } from './run-command';
import { startDevBackend } from './start-dev-backend';

runCommand(async () => {
  const backend = await startDevBackend();
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await backend.close();
  });
  console.log(`The backend is at ${backend.url}`);
  console.log(`For an access token: npm run -s dev:token -- ${SEASONED_RUNNER}`);
});
