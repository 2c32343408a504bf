import {hasRole} from '@domain/roles';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {listFromFeatures} from '@navigation/features';

const TILES = listFromFeatures('tiles');

/** @returns {import('@navigation/features').Tile[]} The tiles that the user's role may open. */
export function useTiles() {
  const user = useCurrentUser();
  return TILES.filter(tile => hasRole(user, tile.minimumRole ?? 'worker'));
}
