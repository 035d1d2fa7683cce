// Hot queries, built and compiled once: Kysely's builder costs more than SQLite takes to answer.
import {
  type Compilable,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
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

/** `build` runs once, with slots in place of the values, so it must not branch on them. */
export function statement<Values extends object, Row>(
  build: (sql: Sql, values: Values) => Compilable<Row>
): Statement<Values, Row> {
  const slots = new Proxy({} as Values, { get: (_, name) => new Slot(name) });
  const compiled = build(builder, slots).compile();
  return async (sql, values) => {
    const parameters = compiled.parameters.map(parameter =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter
    );
    return (await sql.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
