import { eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { mapValues } from "es-toolkit";

import type { ReportFilter } from "@shared/schemas/reports";

import { getLocalIssueTime, matchesReportFilter } from "./conditions";
import { toAmountCell, toCoordinateCell, toIdentifierCell, toTextCell } from "./csvCells";
import { chargeNotes, charges, serviceRecords, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { positionDoubt, selectFromService } from "../charges/fields";

const printedReference = sql`(left(${charges.reference}, 5) || '-' || right(${charges.reference}, 5))`;

/** In a column of its own, a spreadsheet would turn the code `01` into 1. */
const violation = sql`(${charges.violationCode} || ' · ' || ${charges.violationDescription})`;

const joinedNotes = sql`string_agg(${chargeNotes.text}, chr(10) order by ${chargeNotes.at})`;
const laterNotes = sql`(select ${toTextCell(joinedNotes)} from ${chargeNotes} where ${eq(chargeNotes.chargeId, charges.id)})`;

function getCellsByHeader(timeZone: string): Record<string, SQLWrapper> {
  return {
    Reference: toIdentifierCell(printedReference),
    "Issued at": sql`to_char(${getLocalIssueTime(timeZone)}, 'YYYY-MM-DD HH24:MI:SS')`,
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
    Position: positionDoubt,
    Service: selectFromService(serviceRecords.method),
    "Served at": selectFromService(
      sql`to_char(${serviceRecords.at} at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI:SS')`,
    ),
    "Later notes": laterNotes,
    Suspended: sql`case when ${charges.isSuspended} then 'yes' end`,
    "Replaces charge ID": charges.replacesChargeId,
    "Replaced by charge ID": charges.replacedByChargeId,
  };
}

/** The rows of the CSV, within the scope of `db`. `buildCopyCommand` turns it into text for psql. */
export function buildExportQuery(db: ScopedDatabase, filter: ReportFilter, timeZone: string): SQL {
  const fields = mapValues(getCellsByHeader(timeZone), (cell, header) => sql`${cell}`.as(header));
  return db
    .select(fields, charges, matchesReportFilter(filter, timeZone))
    .innerJoin(users, eq(users.id, charges.agentId))
    .orderBy(charges.issuedAt, charges.id)
    .getSQL();
}
