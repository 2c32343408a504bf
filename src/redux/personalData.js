import {getOsloDate} from '@domain/calendar';

const ARCHIVE = {
  path: 'exports/personal-data.zip',
  mimeType: 'application/zip',
};

/** Sends unsynced work, then shares the server's archive of the user's data. */
export const sharePersonalData =
  () =>
  async (_dispatch, _getState, {workspace, services}) => {
    await workspace.requestSync();
    await workspace.api.downloadFile({urlPath: '/personal-data', ...ARCHIVE});
    const fileName = `feltvern-${getOsloDate(services.clock.now())}.zip`;
    return services.share
      .shareStoredFile({fileName, ...ARCHIVE})
      .finally(() => services.files.deletePath(ARCHIVE.path));
  };
