import { Children, type ReactNode } from 'react';
import { type FlexAlignType, useWindowDimensions, View } from 'react-native';

/** Whether the column beside the drawer has room for five labels in a row. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 1000;

/** Side by side while each child has `minWidth`, and otherwise one below the other. */
export function Columns({
  minWidth,
  align,
  children,
}: {
  minWidth: number;
  align?: FlexAlignType;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: align, columnGap: 24, rowGap: 12 }}>
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>{child}</View>
      ))}
    </View>
  );
}
