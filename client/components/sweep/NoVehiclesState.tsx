import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { isValidPlate, normalisePlate } from "@shared/rules/plate";

/** Offers Lookup for `searchText`, because Sweep omits whitelist entries and expired records. */
export function NoVehiclesState({ searchText }: { searchText: string }): ReactNode {
  const navigation = useNavigation();
  const plate = normalisePlate(searchText);
  return (
    <EmptyState
      isCompact
      icon="search"
      title="No vehicles found"
      message="Only flags, permits and payments are listed."
    >
      {isValidPlate(plate) && (
        <Button
          label={`Look up ${plate}`}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate("Lookup", { plate })}
        />
      )}
    </EmptyState>
  );
}
