import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_COLUMN_WIDTH_DP = 144;

/** Lays fields out side by side, or stacked when the screen is narrow or the text is large. */
export function FieldColumns({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-x-5">
      {Children.map(children, (field) => (
        <View className="shrink grow" style={{ flexBasis: MIN_COLUMN_WIDTH_DP * fontScale }}>
          {field}
        </View>
      ))}
    </View>
  );
}
