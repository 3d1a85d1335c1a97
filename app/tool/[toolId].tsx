import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/screens/root/NotFoundScreen';
import { ToolScreen } from '@/screens/tool/ToolScreen';
import { findTool } from '@/tools/catalog';

export { StackRecoveryScreen as ErrorBoundary } from '@/screens/root/RecoveryScreen';

export default function ToolRoute(): ReactElement {
  const { toolId, handoff, draft } = useLocalSearchParams<{
    toolId: string;
    handoff?: string;
    draft?: string;
  }>();
  const tool = findTool(toolId);
  if (!tool) return <NotFoundScreen />;
  return (
    <ToolScreen
      key={tool.id}
      tool={tool}
      handoffId={handoff}
      opensDraft={tool.id === 'collage' && draft !== undefined}
    />
  );
}
