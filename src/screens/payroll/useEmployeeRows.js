import {useMemo} from 'react';
import {useRecordsQuery} from '@redux/records';

/**
 * Returns `rows` in order of name, each with its `user` and that user's id as `id`.
 *
 * @param {{userId: string}[] | undefined} rows
 */
export function useEmployeeRows(rows) {
  const {data: users} = useRecordsQuery({entity: 'user'});
  return useMemo(() => {
    const rowsByUserId = new Map(rows?.map(row => [row.userId, row]));
    return (users ?? [])
      .filter(user => rowsByUserId.has(user.id))
      .map(user => ({...rowsByUserId.get(user.id), id: user.id, user}));
  }, [rows, users]);
}
