import initSqlJs from 'sql.js';
import {createMemoryDatabase} from '../fakes/memoryDatabase';

/**
 * @typedef {object} LoggedRead
 * @property {string} sql
 * @property {unknown[]} parameters
 * @property {string} plan The lines of EXPLAIN QUERY PLAN.
 * @property {number} visitedRowCount The rows that SQLite examined, selected or not.
 * @property {number} recordCount The records whose JSON it returned.
 */

/** Returns a database that appends a `LoggedRead` to its `reads` for each query. */
export async function createLoggedDatabase() {
  const connection = new (await initSqlJs()).Database();
  const database = createMemoryDatabase(connection);
  const reads = [];
  let visitedRowCount = 0;
  connection.create_function('count_visit', () => ++visitedRowCount);

  // sql.js does not expose SQLite's statement counters, so each WHERE clause first calls a function.
  function countVisitedRows(sql, parameters) {
    visitedRowCount = 0;
    connection.exec(
      sql.replace(/\bWHERE\b/g, 'WHERE count_visit() AND'),
      parameters,
    );
    return visitedRowCount;
  }

  async function queryRows(sql, parameters) {
    const rows = await database.queryRows(sql, parameters);
    const steps = await database.queryRows(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    reads.push({
      sql,
      parameters,
      plan: steps.map(step => step.detail).join('\n'),
      visitedRowCount: countVisitedRows(sql, parameters),
      recordCount: rows.filter(row => row.data).length,
    });
    return rows;
  }
  return {...database, queryRows, reads};
}
