import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, SqlValue } from '@/domain/device/storage';

/** A stored row. `value` is null when the row fails validation; such a row is shown, and only the user deletes it. */
export interface StoredRow<Value> {
  id: string;
  value: Value | null;
}

export interface Table<Value> {
  /** Counts the writes, so that screens can reload after one. */
  revision: StoreApi<number>;
  /** `clause` follows `SELECT * FROM <table>`. Values go in `parameters`, never in `clause`. */
  selectRows(clause: string, parameters?: SqlValue[]): Promise<StoredRow<Value>[]>;
  listIds(): Promise<string[]>;
  runWrite(sql: string, parameters: SqlValue[]): Promise<void>;
  deleteRow(id: string): Promise<void>;
}

const idRowSchema = z.object({ id: z.coerce.string() });

/** Parses a TEXT column that holds JSON. */
export function createJsonColumnSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue({ code: 'custom', message: 'The column is not valid JSON' });
        return z.NEVER;
      }
    })
    .pipe(schema);
}

export function createTable<Value>(
  database: Database,
  tableName: string,
  rowSchema: z.ZodType<Value>,
): Table<Value> {
  const revision = createStore(() => 0);

  async function runWrite(sql: string, parameters: SqlValue[]): Promise<void> {
    await database.runAsync(sql, parameters);
    revision.setState((count) => count + 1);
  }

  return {
    revision,
    runWrite,
    async selectRows(clause, parameters = []) {
      const rows = await database.getAllAsync(`SELECT * FROM ${tableName} ${clause}`, parameters);
      return rows.map((row) => ({
        id: idRowSchema.parse(row).id,
        value: rowSchema.safeParse(row).data ?? null,
      }));
    },
    async listIds() {
      const rows = await database.getAllAsync(`SELECT id FROM ${tableName}`, []);
      return rows.map((row) => idRowSchema.parse(row).id);
    },
    deleteRow: (id) => runWrite(`DELETE FROM ${tableName} WHERE id = ?`, [id]),
  };
}
