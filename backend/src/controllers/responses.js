/** Answers an idempotent create: 201 the first time and 200 for a repeat. */
export function sendCreated(response, { resource, isCreated }) {
  response.status(isCreated ? 201 : 200).json(resource);
}
