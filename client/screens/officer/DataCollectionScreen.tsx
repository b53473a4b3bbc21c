import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useProfile } from "@/context/SessionContext";
import { CHECK_PLATE_RETENTION_DAYS } from "@shared/schemas/checks";

const DATA_CATEGORIES: ListRowProps[] = [
  {
    icon: "map-pin",
    title: "Location",
    subtitle:
      "Your position every 30 seconds or 50 metres, only while you are on duty and not on a break, and where you issue a charge or drop a pin. Supervisors can see your route.",
  },
  {
    icon: "user",
    title: "Contact info",
    subtitle:
      "Your name and work email, as your administrator entered them. Motorists never see either.",
  },
  {
    icon: "file-text",
    title: "Your work",
    subtitle:
      "Charges, photos, notes, observations, pins, prints and resolved flags. A motorist can see their own charge and its photos, but not your notes.",
  },
  {
    icon: "search",
    title: "Vehicle checks",
    subtitle: `The plate, time, zone, position and result of each vehicle that you check on duty. The plate is removed after ${CHECK_PLATE_RETENTION_DAYS} days. Plates are read on this phone, and a picture is kept only as evidence.`,
  },
  {
    icon: "smartphone",
    title: "Identifiers",
    subtitle:
      "Your account number and a random number for this phone, so that flag alerts reach you.",
  },
  {
    icon: "activity",
    title: "Diagnostics",
    subtitle:
      "Only if you switch them on: the kind of error, where in the app it happened, and the app's version.",
  },
];

export default function DataCollectionScreen(): ReactNode {
  const { operator } = useProfile();
  return (
    <Screen header={<StackHeader title="Data we collect" />}>
      <Banner
        tone="primary"
        icon="shield"
        title={`It goes only to ${operator.name}`}
        message="Kerbline has no advertising and no analytics."
      />
      {DATA_CATEGORIES.map((category) => (
        <Card key={category.title}>
          <ListRow {...category} />
        </Card>
      ))}
    </Screen>
  );
}
