import { defineEndpoint } from "./endpoint";

/** Every response has this header: the server's time, in milliseconds since the Unix epoch. */
export const SERVER_TIME_HEADER = "x-server-time";

export const getHealthEndpoint = defineEndpoint({
  method: "get",
  path: "/health",
  summary: "Check that the server and its database answer",
  access: "public",
});
