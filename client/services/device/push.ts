import { createSocketPushChannel } from "@/lib/sync/socketPushChannel";
import type { CreatePushChannel } from "@/services/push";

export const createDevicePushChannel: CreatePushChannel = (options) =>
  createSocketPushChannel(options, (url) => new WebSocket(url));
