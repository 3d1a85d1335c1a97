import type { FileFormat } from '@/domain/fileFormats';
import { acceptsInputs } from '@/domain/inputRules';
import type { MediaInput } from '@/domain/media';
import type { ToolDefinition } from '@/domain/toolDefinition';
import type { ToolId } from '@/domain/toolIds';
import { TOOL_CATALOG } from '@/tools/catalog';

/** These shortcuts accept any image, but their names would mislead for another format. */
const SHORTCUT_SOURCE_FORMATS: Partial<Record<ToolId, FileFormat>> = {
  'heic-to-jpg': 'heic',
  'png-to-jpg': 'png',
  'webp-to-jpg': 'webp',
  'jpg-to-png': 'jpeg',
};

export function listMatchingTools(inputs: MediaInput[]): ToolDefinition[] {
  return TOOL_CATALOG.filter((tool) => {
    const sourceFormat = SHORTCUT_SOURCE_FORMATS[tool.id];
    if (sourceFormat && !inputs.some((input) => input.format === sourceFormat)) return false;
    return tool.input !== 'none' && acceptsInputs(tool.input, inputs);
  });
}
