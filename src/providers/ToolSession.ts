import { createContext, use, type Dispatch } from 'react';

import type { JobEvent, JobState } from '@/domain/jobReducer';
import type { ToolId } from '@/domain/toolIds';
import type { RejectedFile } from '@/services/importMedia';

/** What the tool screen shares with the editor inside it. */
export interface ToolSession {
  toolId: ToolId;
  jobState: JobState;
  dispatch: Dispatch<JobEvent>;
  /** The picked files that could not be opened, when others could. */
  rejectedFiles: RejectedFile[];
  /** The input of a batch that the preview shows. */
  selectedIndex: number;
  selectIndex(index: number): void;
  /** Returns to the input step; null for a tool that takes no input. */
  clearInputs: (() => void) | null;
  /** Mounts the editor afresh, with its default options. */
  resetEditor(): void;
}

export const ToolSessionContext = createContext<ToolSession | null>(null);

export function useToolSession(): ToolSession {
  const session = use(ToolSessionContext);
  if (!session) throw new Error('useToolSession needs a ToolSessionContext');
  return session;
}
