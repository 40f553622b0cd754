const LOOPBACK_STORAGE_KEY = 'rehal-dev/loopbackCall';

export function isLoopbackEnabled() {
  return localStorage.getItem(LOOPBACK_STORAGE_KEY) === 'true';
}

export function setLoopbackEnabled(isEnabled) {
  localStorage.setItem(LOOPBACK_STORAGE_KEY, String(isEnabled));
}
