/** @returns {"granted" | "undetermined" | "denied" | "blocked"} "blocked" needs the system settings */
export function convertPermission({ status, canAskAgain }) {
  return status === "denied" && !canAskAgain ? "blocked" : status;
}
