import { SCENARIOS, setScenarioActive } from './scenarios';

export interface LaunchOptions {
  languageTags: string[];
  sharedSampleNames: string[];
}

/** Reads the preview's query parameters, and removes them from the address so that the router never sees them. */
export function consumeLaunchOptions(): LaunchOptions {
  const url = new URL(location.href);

  function consumeList(parameterName: string): string[] | undefined {
    const values = url.searchParams.get(parameterName)?.split(',').filter(Boolean);
    url.searchParams.delete(parameterName);
    return values;
  }

  const activeScenarios = consumeList('scenario');
  if (activeScenarios) {
    for (const scenario of SCENARIOS) setScenarioActive(scenario, activeScenarios.includes(scenario));
  }
  const options = {
    languageTags: consumeList('language') ?? [...navigator.languages],
    sharedSampleNames: consumeList('share') ?? [],
  };
  history.replaceState(null, '', url);
  return options;
}
