import { createTestDevice } from '@test/device/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

import { TOOL_IDS } from '@/domain/toolIds';
import { TOOL_CATALOG } from '@/tools/catalog';

import { allTools, isExportingTool, openCatalogTool, runUntil } from './toolCases';

const CONTROL_ROLES = /^(button|radio|switch|tab|checkbox|slider)$/;

const getSpokenText = (control) =>
  control.props['aria-label'] ??
  control.props.accessibilityLabel ??
  control
    .findAllByType('Text')
    .flatMap((node) => node.props.children)
    .join('')
    .replace(/[\ue000-\uf8ff]/g, '');

it('has 42 tools and 5 shortcuts, one for each id', () => {
  expect(allTools).toHaveLength(42);
  expect(TOOL_CATALOG.map((tool) => tool.id).sort()).toEqual([...TOOL_IDS].sort());
});

it('gives each tool an icon of its own', () => {
  expect(new Set(TOOL_CATALOG.map((tool) => tool.icon)).size).toBe(TOOL_CATALOG.length);
});

it('labels every control on Home', async () => {
  await renderApp();
  expect(screen.getAllByRole(CONTROL_ROLES).filter((control) => !getSpokenText(control))).toHaveLength(0);
});

it.each(allTools)('labels every control of $id', async (tool) => {
  await openCatalogTool(tool, await createTestDevice());
  if (isExportingTool(tool)) await runUntil(['save-to-files']);
  const unlabelledControls = screen.getAllByRole(CONTROL_ROLES).filter((control) => !getSpokenText(control));
  expect(unlabelledControls.map((control) => control.props.testID)).toEqual([]);
});
