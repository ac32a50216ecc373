// Operator command that lists the companies of a server, and sets their limits.
import { executeCommandLine } from './operator/commandLine';
import { runCommand } from './operator/runCommand';

await runCommand(async (database) => {
  console.log(await executeCommandLine(database, process.argv.slice(2)));
});
