/** A mistake in a command's arguments, settings or input file. It is printed without a stack. */
export class UsageError extends Error {}
