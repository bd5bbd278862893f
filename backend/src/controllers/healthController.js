import * as healthService from "../services/healthService.js";

export async function getHealth(request, response) {
  response.json(await healthService.checkHealth(request.context));
}
