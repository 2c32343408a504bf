import {Mutex} from 'async-mutex';

/**
 * Held during each permission request. An Android activity has one listener for the result, so a
 * second request, such as notifications during location at clock-in, leaves the first unsettled.
 */
export const permissionMutex = new Mutex();
