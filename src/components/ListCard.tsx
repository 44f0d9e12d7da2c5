import { Children, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card whose children are rows, with a divider between them. */
export const ListCard = ({
  children,
  ...viewProps
}: ViewProps): ReactElement => (
  <Card isList {...viewProps}>
    {Children.map(children, (row, index) => (
      <>
        {index > 0 && <Divider />}
        {row}
      </>
    ))}
  </Card>
);
