import * as accountService from "../services/accountService.js";
import * as sessionService from "../services/sessionService.js";

export async function getAccount(request, response) {
  response.json(await accountService.getAccount(request.context));
}

export async function updateAccount(request, response) {
  response.json(await accountService.updateAccount(request.context, request.body));
}

export async function deleteAccount(request, response) {
  await accountService.deleteAccount(request.context);
  response.status(204).end();
}

export async function listDevices(request, response) {
  response.json(await sessionService.listDevices(request.context));
}

export async function signOutDevice(request, response) {
  await sessionService.signOutDevice(request.context, request.params.deviceId);
  response.status(204).end();
}
