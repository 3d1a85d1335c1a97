import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface SelectionToolbarProps {
  /** The height of the selection's center, as a fraction of the canvas. The toolbar takes the other edge. */
  selectionY: number;
  /** IconButtons. */
  children: ReactNode;
}

/** The actions of the selected object, floating over the canvas. */
export function SelectionToolbar({ selectionY, children }: SelectionToolbarProps): ReactElement {
  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-0 items-center ${selectionY > 0.5 ? 'top-2' : 'bottom-2'}`}
    >
      <View role="toolbar" className="flex-row rounded-full border border-track bg-surface px-0.5">
        {children}
      </View>
    </View>
  );
}
