import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentType } from 'react';

import type { InputKind } from './inputRules';
import type { SectionId, ToolId } from './toolIds';

/** The tool's text is under its id in the `tools` namespace. */
export interface ToolDefinition {
  id: ToolId;
  section: SectionId;
  icon: keyof typeof Ionicons.glyphMap;
  input: InputKind | 'none';
  /** A dynamic import, so that launching the app evaluates no tool and none of its libraries. */
  loadEditor(): Promise<ComponentType>;
  /** Home lists a shortcut into Convert as a chip. */
  isShortcut?: boolean;
  /** A bundled image that Home shows on the tool's card. */
  cardImage?: number;
}
