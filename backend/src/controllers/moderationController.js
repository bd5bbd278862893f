import * as flagService from "../services/flagService.js";
import * as mergeCandidateService from "../services/mergeCandidateService.js";
import * as moderationService from "../services/moderationService.js";
import { parseQuery } from "../utils/queryParameters.js";
import { sendCreated } from "./responses.js";

export async function createFlag(request, response) {
  sendCreated(response, await flagService.createFlag(request.context, request.body));
}

export async function listQueue(request, response) {
  response.json(await moderationService.listQueue(request.context, request.query));
}

export async function listMergeCandidates(request, response) {
  response.json(
    await mergeCandidateService.listMergeCandidates(
      request.context,
      request.params.id,
      parseQuery(request),
    ),
  );
}

export async function hideTarget(request, response) {
  await moderationService.moderateTarget(request.context, request.params.id, { action: "hide" });
  response.status(204).end();
}

export async function restoreTarget(request, response) {
  await moderationService.moderateTarget(request.context, request.params.id, { action: "restore" });
  response.status(204).end();
}

export async function mergeTarget(request, response) {
  await moderationService.moderateTarget(request.context, request.params.id, {
    action: "merge",
    mergedInto: request.body.mergedInto,
  });
  response.status(204).end();
}
