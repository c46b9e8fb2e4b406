/** Where the backend sends the sign-in window back to. */
export const SIGNED_IN_PATH = '/signed-in.html';
