import { useQuery } from "@tanstack/react-query";

import { useSession } from "@/context/SessionContext";
import { CHARGES_QUERY_KEY } from "@/lib/charges/chargeRecords";
import { normaliseReference, REFERENCE_LENGTH } from "@shared/rules/chargeReference";
import { type Charge, listChargesEndpoint } from "@shared/schemas/charges";

import { useRecentCharges } from "./useCharges";

/** Returns the charge whose reference is `text`, among those that the user can read. */
export function useReferencedCharge(text: string): Charge | undefined {
  const { api } = useSession();
  const reference = normaliseReference(text);
  const { data } = useQuery({
    queryKey: [CHARGES_QUERY_KEY, "reference", reference],
    queryFn: () =>
      api.callEndpoint(listChargesEndpoint, { query: { issuer: "all", search: reference } }),
    enabled: reference.length === REFERENCE_LENGTH,
  });
  return [...useRecentCharges(), ...(data?.items ?? [])].find(
    (charge) => charge.reference === reference,
  );
}
