import Geolocation from 'react-native-geolocation-service';

const OPTIONS = {
  enableHighAccuracy: true,
  timeout: 20_000,
  maximumAge: 30_000,
  showLocationDialog: false,
  // Android would otherwise refuse to use GPS while Google's network location is turned off.
  forceRequestLocation: true,
};

export const location = {
  /** @returns {Promise<import('../services').Position>} */
  async getPosition() {
    const {coords} = await new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(resolve, reject, OPTIONS),
    );
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
    };
  },
};
