/** The web app is served by the server that it talks to. */
export const SERVER_URL: string = window.location.origin;
