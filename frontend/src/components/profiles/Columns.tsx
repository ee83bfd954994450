import { Children, type ReactNode } from 'react';
import { type FlexAlignType, View } from 'react-native';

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
