export const SCENARIO_LABELS = {
  'photos-denied': 'Photo access denied',
  'saving-denied': 'Saving to Photos denied',
  'disk-full': 'Disk full',
  android: 'Android behavior',
} as const;

export type Scenario = keyof typeof SCENARIO_LABELS;

export const SCENARIOS = Object.keys(SCENARIO_LABELS) as Scenario[];

/** The sessionStorage key that exists while `scenario` is active. Stand-ins read it on every call. */
export function getScenarioKey(scenario: Scenario): string {
  return `scenario:${scenario}`;
}

export function isScenarioActive(scenario: Scenario): boolean {
  return sessionStorage.getItem(getScenarioKey(scenario)) !== null;
}

export function setScenarioActive(scenario: Scenario, isActive: boolean): void {
  if (isActive) sessionStorage.setItem(getScenarioKey(scenario), 'active');
  else sessionStorage.removeItem(getScenarioKey(scenario));
}
