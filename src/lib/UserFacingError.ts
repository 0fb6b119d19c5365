/** An expected failure, such as an invalid file. `message` is shown to the user unchanged. */
export class UserFacingError extends Error {}
