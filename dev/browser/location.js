const POSITION_OPTIONS = { timeout: 15_000 };

function requestPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error)),
      POSITION_OPTIONS,
    );
  });
}

export const location = {
  requestPosition,
  openSettings: async () => window.alert('Allow location in the site settings of this browser.'),
};
