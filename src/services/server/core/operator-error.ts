/** A problem that whoever runs the server can mend. The command prints its message alone. */
export class OperatorError extends Error {}
