/** An error response. The message is its error code. */
export class ApiRefusal extends Error {}
