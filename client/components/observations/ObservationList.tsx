import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { useActiveObservations } from "@/hooks/observations/useObservations";

import { ObservationCard } from "./ObservationCard";

const MAX_LISTED_COUNT = 3;

/** The observations that are due first, for Home. Absent when there are none. */
export function ObservationList(): ReactNode {
  const navigation = useNavigation();
  const observations = useActiveObservations();
  if (observations.length === 0) return null;

  return (
    <Section title="Under observation">
      {observations.slice(0, MAX_LISTED_COUNT).map((observation) => (
        <ObservationCard key={observation.id} observation={observation} />
      ))}
      {observations.length > MAX_LISTED_COUNT && (
        <Button
          label={`See all ${observations.length}`}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate("Observations")}
        />
      )}
    </Section>
  );
}
