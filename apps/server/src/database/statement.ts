// Hot queries, built and compiled once: Kysely's builder costs more than SQLite takes to answer.
import {
  type Compilable,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
} from 'kysely';
import type { Sql, Tables } from './tables';

// PostgreSQL's spelling runs on both, since the SQLite driver rewrites its placeholders.
const builder = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: sql => new PostgresIntrospector(sql),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

class Slot {
  constructor(readonly name: string | symbol) {}
}

export type Statement<Values, Row> = (sql: Sql, values: Values) => Promise<Row[]>;

/** It runs once, with slots in place of the values, so it must not branch on them. */
type Build<Values, Row> = (sql: Sql, values: Values) => Compilable<Row>;

function prepare<Values extends object, Row>(
  build: Build<Values, Row>
): (sql: Sql, values: Values) => Promise<QueryResult<Row>> {
  const slots = new Proxy({} as Values, { get: (_, name) => new Slot(name) });
  const compiled = build(builder, slots).compile();
  return (sql, values) => {
    const parameters = compiled.parameters.map(parameter =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter
    );
    return sql.executeQuery<Row>({ ...compiled, parameters });
  };
}

export function statement<Values extends object, Row>(
  build: Build<Values, Row>
): Statement<Values, Row> {
  const run = prepare(build);
  return async (sql, values) => (await run(sql, values)).rows;
}

/** Answers whether a row was written. For `returning`, SQLite would make a table each time. */
export function writingStatement<Values extends object>(
  build: Build<Values, unknown>
): (sql: Sql, values: Values) => Promise<boolean> {
  const run = prepare(build);
  return async (sql, values) => Boolean((await run(sql, values)).numAffectedRows);
}
