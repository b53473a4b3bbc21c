import { RowList, type SourceTable } from "./sourceTable";

const MAX_PROPERTY_COUNT = 200;

/** Each feature of a map file becomes a row, and each property a column. */
export class FeatureTable implements SourceTable {
  readonly terms = { row: "Feature", column: "property" };
  readonly rows = new RowList();
  crsName: string | undefined;
  hasLines = false;
  private readonly propertyNames = new Set<string>();

  get columns(): string[] {
    return [...this.propertyNames];
  }

  addFeature(properties: Record<string, unknown>, geometry: unknown): void {
    for (const name of Object.keys(properties)) {
      if (this.propertyNames.size < MAX_PROPERTY_COUNT) this.propertyNames.add(name);
    }
    const cells = this.columns.map((name) => {
      const value = properties[name];
      return typeof value === "string" || typeof value === "number" ? String(value) : "";
    });
    const geometryText = JSON.stringify(geometry ?? null);
    this.hasLines ||= geometryText.includes("LineString");
    this.rows.addRow({ rowNumber: this.rows.length + 1, cells, geometryText });
  }
}
