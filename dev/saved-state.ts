const KEY_PREFIX = 'dev.';

export function loadSavedState<State>(key: string): State | undefined {
  const json = localStorage.getItem(KEY_PREFIX + key);
  return json === null ? undefined : (JSON.parse(json) as State);
}

export function saveState(key: string, state: unknown): void {
  localStorage.setItem(KEY_PREFIX + key, JSON.stringify(state));
}
