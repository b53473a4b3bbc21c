import { createSocketPushChannel } from "@/lib/push/socketPushChannel";
import type { CreatePushChannel } from "@/services/push";

export const createDevicePushChannel: CreatePushChannel = (options) =>
  createSocketPushChannel(options, (url) => new WebSocket(url));
