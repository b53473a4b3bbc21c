import { Client } from "pg";
import type { Logger } from "pino";

import { SECOND_MS } from "@shared/rules/time";
import { parseMessage } from "@shared/schemas/events";

import { type DatabaseEvent, databaseEventSchema, EVENT_CHANNEL } from "./databaseEvents";

const RECONNECT_DELAY_MS = SECOND_MS;
const HEALTH_CHECK_INTERVAL_MS = 30 * SECOND_MS;
const DATABASE_TIMEOUT_MS = 10 * SECOND_MS;

interface DatabaseListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onEvent: (event: DatabaseEvent) => void;
  /** Called after each connection. Events that were published before it are lost. */
  onListening: () => void;
}

/** Holds one LISTEN connection, outside the pool, and replaces it whenever it fails. */
export class DatabaseListener {
  private client: Client | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: DatabaseListenerOptions) {}

  /** Resolves after the first attempt. If that fails, further attempts follow in the background. */
  async startListening(): Promise<void> {
    const client = new Client({
      connectionString: this.options.databaseUrl,
      fallback_application_name: EVENT_CHANNEL,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    this.client = client;
    client.on("error", (error) => this.replaceClient(client, error));
    client.on("notification", ({ payload = "" }) => this.handlePayload(payload));

    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      this.options.onListening();
      this.scheduleHealthCheck(client);
    } catch (error) {
      this.replaceClient(client, error);
    }
  }

  async stopListening(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  private handlePayload(payload: string): void {
    const event = parseMessage(payload, databaseEventSchema);
    if (event) this.options.onEvent(event);
    else this.options.logger.warn(`Ignored an invalid payload on channel ${EVENT_CHANNEL}`);
  }

  /** An idle connection that a firewall drops reports no error until it is used. */
  private scheduleHealthCheck(client: Client): void {
    if (client !== this.client) return;
    this.timer = setTimeout(() => {
      client.query("select 1").then(
        () => this.scheduleHealthCheck(client),
        (error: unknown) => this.replaceClient(client, error),
      );
    }, HEALTH_CHECK_INTERVAL_MS);
  }

  private replaceClient(failedClient: Client, error: unknown): void {
    if (failedClient !== this.client) return;
    this.options.logger.warn({ err: error }, "LISTEN connection failed; reconnecting");
    void this.stopListening();
    this.timer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
  }
}
