import {startApp} from './session';
import {createStore} from './store';

const storesByServices = new WeakMap();

/**
 * Android can recreate the activity, which mounts App again in the same JavaScript runtime. The
 * store is reused then, because a second one would write to the same outbox as the first.
 *
 * @param {import('../services').Services} services
 */
export function getStartedStore(services) {
  if (!storesByServices.has(services)) {
    const store = createStore(services);
    store.dispatch(startApp());
    storesByServices.set(services, store);
  }
  return storesByServices.get(services);
}
