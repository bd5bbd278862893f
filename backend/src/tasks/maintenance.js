import cron from "node-cron";
import { runMaintenance } from "../services/maintenanceService.js";

const EVERY_HOUR = "5 * * * *";

/** Every instance runs the schedule; concurrent runs are harmless. */
export function scheduleMaintenance(dependencies) {
  return cron.schedule(
    EVERY_HOUR,
    () =>
      runMaintenance(dependencies).catch((error) =>
        dependencies.logger.error({ error }, "Maintenance failed"),
      ),
    { noOverlap: true },
  );
}
