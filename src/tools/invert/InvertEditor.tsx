import type { ReactElement } from 'react';

import { SceneTool } from '@/components/tool/SceneTool';

import { createInvertScene } from './invertScene';

export function InvertEditor(): ReactElement {
  return <SceneTool createScene={createInvertScene} nameSuffix="inverted" isComparable />;
}
