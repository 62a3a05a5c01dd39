/** Building a small query costs several times as much as running it, so those on the busiest paths are built once. */
import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';
import type { Db } from './schema';

class Slot {
  constructor(readonly name: string) {}
}

/** Stand-ins for the values, which are bound at each run. */
type Slots<Values> = { [Name in keyof Values]: Expression<Exclude<Values[Name], undefined>> };

const statementNames = new Map<string, string>();

/** The name under which PostgreSQL may keep its plan for this SQL, if it came from `prepared`. */
export const statementNameOf = (text: string): string | undefined => statementNames.get(text);

/** `build` runs once for each kind of database and each set of names in `values`. */
export function prepared<Values extends object>() {
  return <Row>(build: (db: Db, slots: Slots<Values>) => Compilable<Row>) => {
    const queries = new Map<string, CompiledQuery<Row>>();

    return async (db: Db, values: Values): Promise<Row[]> => {
      const names = Object.keys(values);
      const shape = `${db.introspection.constructor.name} ${names}`;
      let query = queries.get(shape);
      if (!query) {
        const slots = Object.fromEntries(names.map((name) => [name, sql.val(new Slot(name))]));
        query = build(db, slots as unknown as Slots<Values>).compile();
        queries.set(shape, query);
        if (!statementNames.has(query.sql)) statementNames.set(query.sql, `query${statementNames.size}`);
      }
      const parameters = query.parameters.map((part) =>
        part instanceof Slot ? values[part.name as keyof Values] : part,
      );
      return (await db.executeQuery<Row>({ ...query, parameters })).rows;
    };
  };
}
