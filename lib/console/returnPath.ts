// The page to open after signing in. Keeping it out of the URL rules out an open redirect.
const STORAGE_KEY = 'crewdocket.returnPath';
const HOME_PATH = '/console';
const PUBLIC_PATH = /^\/console\/(sign-in|sign-up|reset-password|invitation)/;

export function saveReturnPath(url: string): void {
  const { pathname, search } = new URL(url);
  if (pathname.startsWith(HOME_PATH) && !PUBLIC_PATH.test(pathname)) {
    sessionStorage.setItem(STORAGE_KEY, pathname + search);
  }
}

export function readReturnPath(): string {
  return sessionStorage.getItem(STORAGE_KEY) ?? HOME_PATH;
}

export function clearReturnPath(): void {
  sessionStorage.removeItem(STORAGE_KEY);
}
