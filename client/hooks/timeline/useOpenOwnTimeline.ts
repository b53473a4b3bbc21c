import { useNavigation } from "@react-navigation/native";

import { useProfile } from "@/context/SessionContext";

export function useOpenOwnTimeline(): () => void {
  const navigation = useNavigation();
  const { user } = useProfile();
  return () => navigation.navigate("AgentTimeline", { agentId: user.id, agentName: user.name });
}
