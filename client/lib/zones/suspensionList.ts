import type { ServerList } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import {
  listSuspensionsEndpoint,
  type Suspension,
  suspensionSchema,
} from "@shared/schemas/suspensions";

export type SuspensionList = ServerList<Suspension>;

export function openSuspensionList({
  api,
  openServerList,
}: Dependencies<"api" | "openServerList">): Promise<SuspensionList> {
  return openServerList({
    name: "suspensions",
    itemSchema: suspensionSchema,
    fetchItems: async () => (await api.callEndpoint(listSuspensionsEndpoint, {})).items,
  });
}
