import { createContext, use, type Dispatch } from 'react';

import type { JobEvent, JobState } from '@/domain/jobReducer';
import type { ToolId } from '@/domain/toolIds';
import type { RejectedFile } from '@/services/importMedia';

/** Runs in place of an action that would discard the editor's work, and calls `proceed` if the user agrees. */
export type DiscardInterceptor = (proceed: () => void) => void;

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
  /** The current result has been saved or shared. */
  isResultExported: boolean;
  markResultExported(): void;
  /** Applies to `clearInputs` and `resetEditor`. */
  setDiscardInterceptor(interceptor: DiscardInterceptor | null): void;
}

export const ToolSessionContext = createContext<ToolSession | null>(null);

export function useToolSession(): ToolSession {
  const session = use(ToolSessionContext);
  if (!session) throw new Error('useToolSession needs a ToolSessionContext');
  return session;
}
