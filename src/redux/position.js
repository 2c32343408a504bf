/** Resolves to the phone's position, or null if permission is denied or there is no fix. */
export const readPosition =
  () =>
  async (_dispatch, _getState, {services}) => {
    const isGranted = await services.permissions.requestPermission('location');
    return isGranted ? services.location.getPosition().catch(() => null) : null;
  };
