/** The web build talks to the server that serves it. */
export const FIXED_SERVER: string | undefined = window.location.origin;
