import { UsageError } from "../errors/usageError.js";
import { changeRole } from "../services/accountService.js";
import { runCommand, runWithDatabase } from "./runCommand.js";

const ROLE_BY_ACTION = new Map([
  ["grant", "moderator"],
  ["revoke", "user"],
]);

await runCommand(async () => {
  const [action, identifier] = process.argv.slice(2);
  const role = ROLE_BY_ACTION.get(action);
  if (!role || !identifier) {
    throw new UsageError(
      "Usage: npm run moderator --prefix backend -- grant|revoke NICKNAME_OR_ID",
    );
  }
  await runWithDatabase(async (context) => {
    const user = await changeRole(context, identifier, role);
    console.log(`${user.nickname} (${user.id}) now has the role ${role}.`);
  });
});
