import { eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { mapValues } from "es-toolkit";

import type { ChargeQuery } from "@shared/schemas/charges";

import {
  toAmountCell,
  toCoordinateCell,
  toIdentifierCell,
  toTextCell,
  toTimeCell,
} from "./csvCells";
import { chargeNotes, charges, serviceRecords, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import type { UserPrincipal } from "../accounts/principals";
import { matchChargeQuery, selectFromService } from "../charges/conditions";
import { positionQuality } from "../charges/fields";

const printedReference = sql`(left(${charges.reference}, 5) || '-' || right(${charges.reference}, 5))`;

/** In a column of its own, a spreadsheet would turn the code `01` into 1. */
const violation = sql`(${charges.violationCode} || ' · ' || ${charges.violationDescription})`;

const joinedNotes = sql`string_agg(${chargeNotes.text}, chr(10) order by ${chargeNotes.at})`;
const laterNotes = sql`(select ${toTextCell(joinedNotes)} from ${chargeNotes} where ${eq(chargeNotes.chargeId, charges.id)})`;

function getCellsByHeader(timeZone: string): Record<string, SQLWrapper> {
  return {
    Reference: toIdentifierCell(printedReference),
    "Issued at": toTimeCell(charges.issuedAt, timeZone),
    "Time zone": sql`${timeZone}`,
    Status: charges.status,
    Plate: toIdentifierCell(charges.plate),
    Region: toIdentifierCell(charges.region),
    Make: toTextCell(charges.make),
    Model: toIdentifierCell(charges.model),
    Colour: charges.colour,
    "Body type": charges.bodyType,
    Violation: toTextCell(violation),
    Amount: toAmountCell(charges.amountMinor, charges.currency),
    Currency: charges.currency,
    Zone: toIdentifierCell(charges.zoneName),
    Agent: toTextCell(users.name),
    Latitude: toCoordinateCell(charges.lat),
    Longitude: toCoordinateCell(charges.lng),
    Notes: toTextCell(charges.notes),
    "Override reason": toTextCell(charges.overrideReason),
    "Charge ID": charges.id,
    Kind: charges.kind,
    Location: toIdentifierCell(charges.location),
    "Officer number": toIdentifierCell(charges.officerNumber),
    Position: positionQuality,
    Service: selectFromService(serviceRecords.method),
    "Served at": selectFromService(toTimeCell(serviceRecords.at, timeZone)),
    "Later notes": laterNotes,
    Suspended: sql`case when ${charges.isSuspended} then 'yes' end`,
    "Replaces charge ID": charges.replacesChargeId,
    "Replaced by charge ID": charges.replacedByChargeId,
    "Amount paid": toAmountCell(charges.paidMinor, charges.currency),
    "Paid at": toTimeCell(charges.paidAt, timeZone),
  };
}

/** The rows of the CSV, within the scope of `db`. `buildCopyCommand` turns it into text for psql. */
export function buildExportQuery(
  db: ScopedDatabase,
  filter: ChargeQuery,
  principal: Pick<UserPrincipal, "userId" | "timeZone">,
): SQL {
  const fields = mapValues(getCellsByHeader(principal.timeZone), (cell, header) =>
    sql`${cell}`.as(header),
  );
  return db
    .select(fields, charges, matchChargeQuery(filter, principal))
    .innerJoin(users, eq(users.id, charges.agentId))
    .orderBy(charges.issuedAt, charges.id)
    .getSQL();
}
